import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {ToggleRow} from '../../components/ToggleRow';
import {useServices} from '../../helpers/servicesContext';
import {messages} from './messages';
import {Section} from './Section';
import {useSettingsForm} from './useSettingsForm';

export function AboutSection(): ReactElement {
  const intl = useIntl();
  const {appInfo, telemetry} = useServices();
  const {values, setValue} = useSettingsForm();
  const hasEndpoint = telemetry !== null;
  return (
    <Section title={intl.formatMessage(messages.about)}>
      <Card>
        <ToggleRow
          title={intl.formatMessage(messages.diagnostics)}
          detail={intl.formatMessage(
            hasEndpoint
              ? messages.diagnosticsDetail
              : messages.diagnosticsUnavailable,
          )}
          isOn={hasEndpoint && values.isTelemetryEnabled}
          isDisabled={!hasEndpoint}
          onToggle={isOn => setValue('isTelemetryEnabled', isOn)}
        />
        <Row title={intl.formatMessage(messages.version)}>
          <AppText color="textSecondary">{appInfo.version}</AppText>
        </Row>
      </Card>
    </Section>
  );
}
