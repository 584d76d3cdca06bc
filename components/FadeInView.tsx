import {useEffect, type ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../helpers/theme';

const RISE_DISTANCE = 8;

/** Fades in and rises slightly when it mounts. */
export function FadeInView({style, ...viewProps}: ViewProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, motion));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * RISE_DISTANCE}],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
