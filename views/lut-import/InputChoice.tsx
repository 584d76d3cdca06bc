import {useMemo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {LutThumbnail} from '../../components/lut/LutThumbnail';
import {Touchable} from '../../components/Touchable';
import {
  convertToLutInput,
  LUT_INPUTS,
  type LutInput,
} from '../../domain/lut/importedLut';
import {createThumbnailPalette} from '../../domain/lut/thumbnail';
import {colors, radii, spacing} from '../../helpers/theme';
import {inputDetailMessages, inputTitleMessages, messages} from './messages';

type OptionProps = {input: LutInput; isSelected: boolean; onPress(): void};
type Props = {value: LutInput; onSelect(input: LutInput): void};

function InputOption({input, isSelected, onPress}: OptionProps): ReactElement {
  const intl = useIntl();
  const title = intl.formatMessage(inputTitleMessages[input]);
  const detail = intl.formatMessage(inputDetailMessages[input]);
  const palette = useMemo(
    () => createThumbnailPalette(pixels => convertToLutInput(pixels, input)),
    [input],
  );
  return (
    <Touchable
      accessibilityRole="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={detail}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <LutThumbnail palette={palette} size={44} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && <Icon name="check" size={14} color="textInverse" />}
      </View>
    </Touchable>
  );
}

export function InputChoice({value, onSelect}: Props): ReactElement {
  const question = useIntl().formatMessage(messages.question);
  return (
    <View
      accessibilityRole="radiogroup"
      aria-label={question}
      style={styles.group}>
      <AppText color="textSecondary">{question}</AppText>
      {LUT_INPUTS.map(input => (
        <InputOption
          key={input}
          input={input}
          isSelected={input === value}
          onPress={() => onSelect(input)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderWidth: 2,
    borderColor: colors.separator,
    borderRadius: radii.card,
  },
  selectedOption: {borderColor: colors.accent},
  texts: {flex: 1, gap: 1},
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.track,
    borderRadius: radii.round,
  },
  selectedIndicator: {
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
});
