import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {toastMessages} from '../../../components/messages';
import {
  selectIsTorchOn,
  selectTorchUnavailableReason,
} from '../../../store/controls/selectors';
import {toggleTorch} from '../../../store/controls/thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';
import {UprightButton} from '../UprightButton';

/** An unavailable torch still takes a tap, which explains why it is unavailable. */
export function TorchButton(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectIsTorchOn);
  const unavailableReason = useAppSelector(selectTorchUnavailableReason);
  const offColor = unavailableReason ? 'track' : 'text';
  return (
    <UprightButton
      icon="thunderbolt"
      label={intl.formatMessage(messages.torch)}
      accessibilityRole="switch"
      aria-checked={isOn}
      aria-disabled={unavailableReason !== null}
      accessibilityHint={
        unavailableReason
          ? intl.formatMessage(toastMessages[unavailableReason])
          : undefined
      }
      color={isOn ? 'accent' : offColor}
      onPress={() => dispatch(toggleTorch())}
    />
  );
}
