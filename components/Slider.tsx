import type {NumericRange} from 'bothways-recorder';
import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp} from '../domain/math';
import {
  colors,
  MAX_TAP_DISTANCE,
  MIN_TOUCH_SIZE,
  radii,
} from '../helpers/theme';
import {getAdjustableProps} from './adjustable';

type Props = {
  /** The accessible name, and the test id of the drag gesture. */
  label: string;
  value: number;
  valueText: string;
  range: NumericRange;
  /** The granularity of a drag. */
  step: number;
  /** The change per screen reader action. Defaults to `step`. */
  accessibilityStep?: number;
  /** The value that the filled part of the track starts at. Defaults to `range.min`. */
  origin?: number;
  /** Set inside a parent that is rotated 90° clockwise, where a drag along the track is vertical. */
  isRotated?: boolean;
  onChange(value: number): void;
  /** Called after the last `onChange` of a drag, a tap or a screen reader action. */
  onRelease?(value: number): void;
  style?: StyleProp<ViewStyle>;
};

const THUMB_SIZE = 20;
const DRAG_THRESHOLD = 4;

export function Slider({
  label,
  value,
  valueText,
  range: {min, max},
  step,
  accessibilityStep = step,
  origin = min,
  isRotated = false,
  onChange,
  onRelease,
  style,
}: Props): ReactElement {
  const [trackWidth, setTrackWidth] = useState(0);
  const viewRef = useRef<View>(null);
  const roundValue = (rawValue: number): number =>
    clamp(Number((Math.round(rawValue / step) * step).toFixed(6)), min, max);
  const getValueAt = (touch: {x: number; absoluteY: number}): number => {
    const x =
      isRotated && viewRef.current
        ? touch.absoluteY - viewRef.current.getBoundingClientRect().top
        : touch.x;
    return roundValue(
      min + ((x - THUMB_SIZE / 2) / Math.max(trackWidth, 1)) * (max - min),
    );
  };
  const getOffset = (trackValue: number): number =>
    max > min ? clamp((trackValue - min) / (max - min), 0, 1) * trackWidth : 0;
  const commitValue = (nextValue: number): void => {
    onChange(nextValue);
    onRelease?.(nextValue);
  };

  const drag = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .onUpdate(touch => onChange(getValueAt(touch)))
    .onEnd(touch => commitValue(getValueAt(touch)));
  if (isRotated) {
    drag.activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
  } else {
    // The horizontal threshold leaves vertical drags to a surrounding scroll view.
    drag.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
  }
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(touch => commitValue(getValueAt(touch)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        ref={viewRef}
        {...getAdjustableProps(label, valueText, direction =>
          commitValue(roundValue(value + direction * accessibilityStep)),
        )}
        onLayout={({nativeEvent}) =>
          setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)
        }
        style={[styles.slider, style]}>
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              {
                left: getOffset(Math.min(origin, value)),
                width: Math.abs(getOffset(value) - getOffset(origin)),
              },
            ]}
          />
        </View>
        <View style={[styles.thumb, {left: getOffset(value)}]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_SIZE, justifyContent: 'center'},
  track: {
    height: 4,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  fill: {height: 4, borderRadius: radii.round, backgroundColor: colors.accent},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
