import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {
  colors,
  MIN_TOUCH_SIZE,
  motion,
  radii,
  spacing,
  type ColorName,
} from '../helpers/theme';
import {AppText} from './AppText';
import {messages} from './messages';
import {ProBadge} from './ProBadge';
import {Touchable} from './Touchable';

type Segment<Value> = {
  value: Value;
  label: string;
  /** Shows the Pro badge. `onSelect` is still called, so that it can open the Paywall. */
  isLocked?: boolean;
  /** Greys the segment out, and is its hint. `onSelect` is not called. */
  disabledReason?: string;
};

type Props<Value> = {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onSelect(value: Value): void;
  background?: ColorName;
  style?: StyleProp<ViewStyle>;
};

const INSET = 3;
const SEGMENT_HEIGHT = 30;
const VERTICAL_HIT_SLOP = (MIN_TOUCH_SIZE - SEGMENT_HEIGHT) / 2;
const hitSlop = {top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP};

function Thumb({layout: {x, width}}: {layout: LayoutRectangle}): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(width, motion),
    transform: [{translateX: withTiming(x, motion)}],
  }));
  return <Animated.View style={[styles.thumb, animatedStyle]} />;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onSelect,
  background = 'control',
  style,
}: Props<Value>): ReactElement {
  const intl = useIntl();
  const [layouts, setLayouts] = useState<
    Partial<Record<Value, LayoutRectangle>>
  >({});
  const selectedLayout = layouts[value];
  return (
    <View
      accessibilityRole="radiogroup"
      aria-label={label}
      hitSlop={hitSlop}
      style={[styles.track, {backgroundColor: colors[background]}, style]}>
      {selectedLayout && <Thumb layout={selectedLayout} />}
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const lockedHint = segment.isLocked
          ? intl.formatMessage(messages.needsPro)
          : undefined;
        return (
          <Touchable
            key={segment.value}
            accessibilityRole="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            accessibilityHint={segment.disabledReason ?? lockedHint}
            disabled={segment.disabledReason !== undefined}
            hitSlop={hitSlop}
            onPress={() => onSelect(segment.value)}
            onLayout={({nativeEvent: {layout}}) =>
              setLayouts(current => ({...current, [segment.value]: layout}))
            }
            style={styles.segment}>
            <AppText
              variant="captionStrong"
              color={isSelected ? 'textInverse' : 'textSecondary'}
              isCompact>
              {segment.label}
            </AppText>
            {segment.isLocked && !segment.disabledReason && <ProBadge />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: INSET, borderRadius: radii.round},
  thumb: {
    position: 'absolute',
    top: INSET,
    bottom: INSET,
    left: 0,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: SEGMENT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
