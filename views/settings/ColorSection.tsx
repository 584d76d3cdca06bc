import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Card} from '../../components/Card';
import {LutSettingsCard} from '../../components/lut/LutSettingsCard';
import {messages as commonMessages} from '../../components/messages';
import {ToggleRow} from '../../components/ToggleRow';
import {findLogProfile} from '../../domain/format/deviceCapabilities';
import {formatDowngradeReason} from '../../helpers/formatMessages';
import {
  selectCurrentPlan,
  selectHardware,
  selectLogUnavailableReason,
} from '../../store/camera/selectors';
import {useAppSelector} from '../../store/hooks';
import {logProfileMessages, messages} from './messages';
import {Section} from './Section';
import {useSettingsForm} from './useSettingsForm';

export function ColorSection(): ReactElement {
  const intl = useIntl();
  const {values, setValue} = useSettingsForm();
  const hardware = useAppSelector(selectHardware);
  const plan = useAppSelector(selectCurrentPlan);
  const reason = useAppSelector(selectLogUnavailableReason);
  const isLocked = reason === 'log/tier';
  const isDisabled = reason !== null && !isLocked;
  const isLogInEffect = values.logEnabled && reason === null;

  function formatDetail(): string {
    if (!hardware || !plan) {
      return intl.formatMessage(commonMessages.unsupported);
    }
    return isDisabled
      ? formatDowngradeReason(intl, reason, plan.effectiveFormat)
      : intl.formatMessage(
          logProfileMessages[findLogProfile(hardware) ?? 'appleLog'],
        );
  }

  return (
    <Section title={intl.formatMessage(messages.color)}>
      <Card>
        <ToggleRow
          title={intl.formatMessage(messages.log)}
          detail={formatDetail()}
          isOn={isLogInEffect}
          isLocked={isLocked}
          isDisabled={isDisabled}
          onToggle={isOn => setValue('logEnabled', isOn, {kind: 'log'})}
        />
      </Card>
      {isLogInEffect && <LutSettingsCard />}
    </Section>
  );
}
