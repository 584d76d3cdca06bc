import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Note} from '../../components/Note';
import {getTierOverrides} from '../../domain/entitlement/tierSettings';
import type {ClipPlan, RecordingPlan} from '../../domain/format/types';
import {
  formatDowngradeReason,
  formatEffectiveFormat,
} from '../../helpers/formatMessages';
import {formatBitrate, formatSize} from '../../helpers/formatters';
import {spacing} from '../../helpers/theme';
import {selectCurrentPlan} from '../../store/camera/selectors';
import {selectProStatus} from '../../store/entitlement/slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings, settingsChanged} from '../../store/settings';
import {messages, templates} from './messages';
import {StorageEstimate} from './StorageEstimate';

function roundScaleFactor(clip: ClipPlan): number {
  return Math.round(clip.scaleFactor * 100) / 100;
}

/** Lets a user without Pro drop stored Pro choices, which otherwise cause a notice at each launch. */
function KeepFreeSettingsButton(): ReactElement | null {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const isFree = useAppSelector(selectProStatus) === 'free';
  const overrides = getTierOverrides(useAppSelector(selectSettings), false);
  if (!isFree || Object.keys(overrides).length === 0) {
    return null;
  }
  return (
    <Button
      isSmall
      variant="secondary"
      label={intl.formatMessage(messages.keepFreeSettings)}
      onPress={() => dispatch(settingsChanged(overrides))}
      style={styles.button}
    />
  );
}

function PlanSummary({plan}: {plan: RecordingPlan}): ReactElement {
  const intl = useIntl();
  const {effectiveFormat, downgradeReasons, clips} = plan;
  const upscaledClips = clips.filter(clip => roundScaleFactor(clip) > 1);
  return (
    <Card>
      <View style={styles.block}>
        <View accessible style={styles.format}>
          <AppText variant="overline" color="textSecondary">
            {intl.formatMessage(messages.summary)}
          </AppText>
          <AppText variant="headline" isNumeric>
            {formatEffectiveFormat(intl, effectiveFormat)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {intl.formatMessage(templates.clips, {
              portraitSize: formatSize(clips[0].outputSize),
              landscapeSize: formatSize(clips[1].outputSize),
              bitrate: formatBitrate(effectiveFormat.bitrateBps),
            })}
          </AppText>
        </View>
        <StorageEstimate plan={plan} />
      </View>
      {downgradeReasons.length + upscaledClips.length > 0 && (
        <View style={styles.block}>
          {downgradeReasons.map(reason => (
            <Note
              key={reason}
              icon="warning"
              text={formatDowngradeReason(intl, reason, effectiveFormat)}
            />
          ))}
          <KeepFreeSettingsButton />
          {upscaledClips.map(clip => (
            <Note
              key={clip.orientation}
              icon="arrows-alt"
              iconColor="textSecondary"
              text={intl.formatMessage(templates.upscale, {
                orientation: clip.orientation,
                factor: roundScaleFactor(clip),
              })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

export function FormatSummary(): ReactElement {
  const intl = useIntl();
  const plan = useAppSelector(selectCurrentPlan);
  return plan ? (
    <PlanSummary plan={plan} />
  ) : (
    <Card>
      <View style={styles.block}>
        <Note icon="warning" text={intl.formatMessage(messages.noCamera)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  block: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14},
  format: {gap: 3},
  button: {alignSelf: 'flex-start'},
});
