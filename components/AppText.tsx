import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  typography,
  type ColorName,
} from '../helpers/theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** Tabular digits, for a number that changes. */
  isNumeric?: boolean;
  /** For a control of a fixed size: one line that shrinks to fit. `style` must not set `lineHeight`. */
  isCompact?: boolean;
};

export const MAX_FONT_SCALE = 2;

const compactProps: TextProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isNumeric,
  isCompact,
  style,
  ...textProps
}: Props): ReactElement {
  // iOS shrinks the font but not the line height, so text whose frame is a rounding error too short would drop to 4 points.
  const {lineHeight, ...fontStyle} = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(isCompact && compactProps)}
      {...textProps}
      style={[
        fontStyle,
        {color: colors[color]},
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        isCompact ? styles.compact : {lineHeight},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  numeric: {fontVariant: ['tabular-nums']},
  compact: {flexShrink: 1},
});
