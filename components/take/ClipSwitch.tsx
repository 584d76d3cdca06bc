import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import type {StyleProp, ViewStyle} from 'react-native';
import {
  CLIP_ORIENTATIONS,
  type ClipOrientation,
} from '../../domain/format/types';
import {orientationMessages} from '../../helpers/formatMessages';
import type {ColorName} from '../../helpers/theme';
import {SegmentedControl} from '../SegmentedControl';
import {takeMessages} from './messages';

type Props = {
  value: ClipOrientation;
  onSelect(orientation: ClipOrientation): void;
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function ClipSwitch(props: Props): ReactElement {
  const intl = useIntl();
  return (
    <SegmentedControl
      label={intl.formatMessage(takeMessages.clip)}
      segments={CLIP_ORIENTATIONS.map(value => ({
        value,
        label: intl.formatMessage(orientationMessages[value]),
      }))}
      {...props}
    />
  );
}
