import type {Rect} from 'bothways-recorder';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {colors, motion} from '../../../helpers/theme';
import {
  selectFocusTarget,
  selectIsAeAfLocked,
} from '../../../store/controls/selectors';
import {useAppSelector} from '../../../store/hooks';

type Props = {streamIndex: number; streamBounds: Rect};

const SIZE = 68;
const INITIAL_SCALE = 1.4;
const VISIBLE_DURATION_MS = 1500;

/** Marks the focus point briefly, or for as long as the lock holds. */
export function FocusSquare({
  streamIndex,
  streamBounds,
}: Props): ReactElement | null {
  const target = useAppSelector(selectFocusTarget);
  const isLocked = useAppSelector(selectIsAeAfLocked);
  const scale = useSharedValue(1);
  const opacity = useSharedValue(1);
  useEffect(() => {
    scale.set(INITIAL_SCALE);
    scale.set(withTiming(1, motion));
    opacity.set(1);
    if (!target || isLocked) {
      return;
    }
    const timer = setTimeout(
      () => opacity.set(withTiming(0, motion)),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isLocked, opacity, scale, target]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{scale: scale.get()}],
  }));
  if (target?.streamIndex !== streamIndex) {
    return null;
  }
  const left = streamBounds.x + target.point.x * streamBounds.width - SIZE / 2;
  const top = streamBounds.y + target.point.y * streamBounds.height - SIZE / 2;
  return <Animated.View style={[styles.square, {left, top}, animatedStyle]} />;
}

const styles = StyleSheet.create({
  square: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
});
