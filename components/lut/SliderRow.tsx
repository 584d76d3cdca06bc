import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  spacing,
  type ColorName,
} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Slider} from '../Slider';

type Props = Omit<ComponentProps<typeof Slider>, 'style'> & {
  /** Aligns the tracks of several rows. At the default text size. */
  labelWidth?: number;
  valueColor?: ColorName;
};

const VALUE_WIDTH = 40;

export function SliderRow({
  labelWidth,
  valueColor,
  ...sliderProps
}: Props): ReactElement {
  const {fontScale} = useWindowDimensions();
  const scale = Math.min(fontScale, COMPACT_MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="caption"
        color="textSecondary"
        isCompact
        style={labelWidth !== undefined && {minWidth: labelWidth * scale}}>
        {sliderProps.label}
      </AppText>
      <Slider {...sliderProps} style={styles.slider} />
      <AppText
        aria-hidden
        variant="captionStrong"
        color={valueColor}
        isCompact
        isNumeric
        style={[styles.value, {minWidth: VALUE_WIDTH * scale}]}>
        {sliderProps.valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  slider: {flex: 1},
  value: {textAlign: 'right'},
});
