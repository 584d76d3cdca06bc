import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {
  messages as commonMessages,
  toastMessages,
} from '../../../components/messages';
import type {ManualControl} from '../../../domain/entitlement/tierRules';
import {
  selectControlAvailability,
  selectControlValue,
} from '../../../store/controls/selectors';
import {AUTOMATIC_VALUES} from '../../../store/controls/slice';
import {requestOption} from '../../../store/entitlement/openPaywall';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {toastShown} from '../../../store/toast';
import {controlMessages} from '../messages';
import {DrawerTab} from './DrawerTab';
import {formatControlValue} from './formatControlValue';

type Props = {control: ManualControl; isSelected: boolean; onSelect(): void};

/** An unavailable control still takes a tap, which explains why it is unavailable. */
export function ControlTab({
  control,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectControlValue(state, control));
  const availability = useAppSelector(state =>
    selectControlAvailability(state, control),
  );
  const label = intl.formatMessage(controlMessages[control]);

  if (
    availability === 'camera/controlUnsupported' ||
    availability === 'camera/manualIso'
  ) {
    return (
      <DrawerTab
        label={label}
        valueText="—"
        hint={intl.formatMessage(toastMessages[availability])}
        isUnavailable
        onPress={() => dispatch(toastShown({code: availability}))}
      />
    );
  }
  const isLocked = availability === 'locked';
  return (
    <DrawerTab
      label={label}
      valueText={formatControlValue(intl, control, value)}
      valueColor={value === AUTOMATIC_VALUES[control] ? 'text' : 'accent'}
      hint={isLocked ? intl.formatMessage(commonMessages.needsPro) : undefined}
      isSelected={isSelected}
      isLocked={isLocked}
      onPress={() =>
        dispatch(requestOption({kind: 'control', control}, onSelect))
      }
    />
  );
}
