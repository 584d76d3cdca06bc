import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {IconButton} from './IconButton';
import {messages} from './messages';
import {useCloseScreen} from './screenContext';

/** Closes the screen that contains it. */
export function CloseButton(): ReactElement {
  const intl = useIntl();
  const closeScreen = useCloseScreen();
  return (
    <IconButton
      icon="close"
      label={intl.formatMessage(messages.close)}
      background="control"
      size={34}
      onPress={closeScreen}
    />
  );
}
