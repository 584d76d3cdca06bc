import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {messages as commonMessages} from '../../components/messages';
import type {TierOption} from '../../domain/entitlement/tierRules';
import {getPresetBitrateBps} from '../../domain/format/formatSupport';
import {BITRATE_PRESETS, type BitratePreset} from '../../domain/format/types';
import {formatBitrate} from '../../helpers/formatters';
import {selectCurrentCandidate} from '../../store/camera/selectors';
import {useAppSelector} from '../../store/hooks';
import {messages, presetMessages} from './messages';
import {PressableRow} from './PressableRow';
import {Section} from './Section';
import {useSettingsForm} from './useSettingsForm';

const CHECK_SIZE = 18;

function PresetRow({preset}: {preset: BitratePreset}): ReactElement {
  const intl = useIntl();
  const {values, isLocked, setValue} = useSettingsForm();
  const candidate = useAppSelector(selectCurrentCandidate);
  const option: TierOption = {kind: 'bitratePreset', preset};
  const isSelected = values.bitratePreset === preset;
  const bitrate = candidate
    ? formatBitrate(getPresetBitrateBps(candidate, preset))
    : undefined;
  return (
    <PressableRow
      accessibilityRole="radio"
      aria-checked={isSelected}
      aria-valuetext={bitrate}
      accessibilityHint={
        isLocked(option)
          ? intl.formatMessage(commonMessages.needsPro)
          : undefined
      }
      title={intl.formatMessage(presetMessages[preset])}
      isLocked={isLocked(option)}
      onPress={() => setValue('bitratePreset', preset, option)}>
      <AppText
        variant="caption"
        color={isSelected ? 'text' : 'textSecondary'}
        isNumeric>
        {bitrate}
      </AppText>
      <View style={styles.check}>
        {isSelected && <Icon name="check" size={CHECK_SIZE} color="accent" />}
      </View>
    </PressableRow>
  );
}

export function QualitySection(): ReactElement {
  const title = useIntl().formatMessage(messages.quality);
  return (
    <Section title={title}>
      <View accessibilityRole="radiogroup" aria-label={title}>
        <Card>
          {BITRATE_PRESETS.map(preset => (
            <PresetRow key={preset} preset={preset} />
          ))}
        </Card>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({check: {width: CHECK_SIZE}});
