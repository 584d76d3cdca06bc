import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ProBadge} from '../../../components/ProBadge';
import {Touchable} from '../../../components/Touchable';
import {colors, radii, spacing, type ColorName} from '../../../helpers/theme';

type Props = {
  label: string;
  valueText: string;
  valueColor?: ColorName;
  hint?: string;
  isSelected?: boolean;
  isLocked?: boolean;
  isUnavailable?: boolean;
  onPress(): void;
};

export function DrawerTab({
  label,
  valueText,
  valueColor,
  hint,
  isSelected = false,
  isLocked,
  isUnavailable,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      accessibilityRole="radio"
      aria-label={label}
      aria-checked={isSelected}
      aria-disabled={isUnavailable}
      aria-valuetext={valueText}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={[
        styles.tab,
        isSelected && styles.selected,
        isUnavailable && styles.unavailable,
      ]}>
      <View style={styles.labelLine}>
        <AppText variant="overline" color="textSecondary" isCompact>
          {label}
        </AppText>
        {isLocked && <ProBadge />}
      </View>
      <AppText variant="bodyStrong" color={valueColor} isNumeric isCompact>
        {valueText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.media,
  },
  selected: {backgroundColor: colors.control},
  unavailable: {opacity: 0.45},
  labelLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
