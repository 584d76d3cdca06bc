import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {ToggleRow} from '../../../components/ToggleRow';
import {COUNTDOWNS_SEC} from '../../../domain/settings';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectSettings, settingsChanged} from '../../../store/settings';
import {messages, templates} from '../messages';

export function GuidesPanel(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const countdownLabel = intl.formatMessage(messages.countdown);
  return (
    <Card>
      <ToggleRow
        title={intl.formatMessage(messages.thirds)}
        isOn={settings.isThirdsGridVisible}
        onToggle={isThirdsGridVisible =>
          dispatch(settingsChanged({isThirdsGridVisible}))
        }
      />
      <ToggleRow
        title={intl.formatMessage(messages.safeZone)}
        detail={intl.formatMessage(messages.safeZoneDetail)}
        isOn={settings.isSafeZoneVisible}
        onToggle={isSafeZoneVisible =>
          dispatch(settingsChanged({isSafeZoneVisible}))
        }
      />
      <Row title={countdownLabel}>
        <SegmentedControl
          label={countdownLabel}
          segments={COUNTDOWNS_SEC.map(seconds => ({
            value: seconds,
            label: intl.formatMessage(templates.countdownOption, {seconds}),
          }))}
          value={settings.countdownSec}
          onSelect={countdownSec => dispatch(settingsChanged({countdownSec}))}
        />
      </Row>
    </Card>
  );
}
