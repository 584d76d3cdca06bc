import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Row} from '../../components/Row';
import {Slider} from '../../components/Slider';
import {TIMELAPSE_INTERVAL_RANGE_SEC} from '../../domain/settings';
import {spacing} from '../../helpers/theme';
import {selectCurrentCandidate} from '../../store/camera/selectors';
import {useAppSelector} from '../../store/hooks';
import {messages, templates} from './messages';
import {Section} from './Section';
import {useSettingsForm} from './useSettingsForm';

const INTERVAL_STEP_SEC = 0.5;
const EXAMPLE_PLAYBACK_SEC = 10;

export function TimelapseSection(): ReactElement {
  const intl = useIntl();
  const {values, setValue} = useSettingsForm();
  const fps = useAppSelector(selectCurrentCandidate)?.fps ?? values.fps;
  const seconds = values.timelapseIntervalSec;
  const intervalText = intl.formatMessage(templates.seconds, {seconds});
  const speed = seconds * fps;
  return (
    <Section
      title={intl.formatMessage(messages.timelapse)}
      footnote={intl.formatMessage(templates.playback, {
        speed,
        recordingMinutes: (speed * EXAMPLE_PLAYBACK_SEC) / 60,
        playbackSeconds: EXAMPLE_PLAYBACK_SEC,
      })}>
      <Card>
        <View>
          <Row title={intl.formatMessage(messages.interval)}>
            <AppText variant="bodyStrong" color="accent" isNumeric>
              {intervalText}
            </AppText>
          </Row>
          <Slider
            label={intl.formatMessage(messages.intervalLabel)}
            value={seconds}
            valueText={intervalText}
            range={TIMELAPSE_INTERVAL_RANGE_SEC}
            step={INTERVAL_STEP_SEC}
            onChange={value => setValue('timelapseIntervalSec', value)}
            style={styles.slider}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  slider: {
    marginHorizontal: spacing.md,
    marginTop: -spacing.md,
    marginBottom: spacing.xs,
  },
});
