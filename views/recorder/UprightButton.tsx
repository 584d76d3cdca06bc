import type {ReactElement} from 'react';
import {IconButton, type IconButtonProps} from '../../components/IconButton';
import {Upright} from './Upright';

export function UprightButton(props: IconButtonProps): ReactElement {
  return (
    <Upright>
      <IconButton {...props} />
    </Upright>
  );
}
