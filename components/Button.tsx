import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  type ColorName,
} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Variant =
  | 'primary'
  | 'secondary'
  | 'destructive'
  | 'link'
  | 'plain'
  | 'destructiveLink';

type Props = {
  label: string;
  onPress(): void;
  variant?: Variant;
  /** A small capsule, for rows and banners. */
  isSmall?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For a label that needs its context, such as one of several "Grant" buttons. */
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
};

const APPEARANCES: Record<
  Variant,
  {background: ColorName | null; foreground: ColorName}
> = {
  primary: {background: 'accent', foreground: 'textInverse'},
  secondary: {background: 'control', foreground: 'text'},
  destructive: {background: 'recordingSurface', foreground: 'text'},
  link: {background: null, foreground: 'accent'},
  plain: {background: null, foreground: 'text'},
  destructiveLink: {background: null, foreground: 'recording'},
};

const SMALL_HEIGHT = 34;

export function Button({
  label,
  onPress,
  variant = 'primary',
  isSmall = false,
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityHint,
  style,
}: Props): ReactElement {
  const isInactive = isDisabled || isBusy;
  const {background, foreground} =
    APPEARANCES[isInactive && variant === 'primary' ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      disabled={isInactive}
      onPress={() => onPress()}
      hitSlop={isSmall ? (MIN_TOUCH_SIZE - SMALL_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        background && [styles.filled, {backgroundColor: colors[background]}],
        isSmall && styles.small,
        style,
      ]}>
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={isSmall ? 15 : 18} color={foreground} />
      )}
      <AppText
        variant={isSmall ? 'captionStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  filled: {minHeight: 52},
  small: {
    minHeight: SMALL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radii.round,
  },
  label: {flexShrink: 1},
});
