import type {DeviceOrientation} from 'bothways-recorder';
import type {ReactElement, ReactNode} from 'react';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {motion} from '../../helpers/theme';
import {selectDeviceOrientation} from '../../store/camera/selectors';
import {useAppSelector} from '../../store/hooks';

/** The clockwise rotation that keeps content upright on the portrait-locked screen. */
export const UPRIGHT_ROTATIONS: Record<DeviceOrientation, string> = {
  portrait: '0deg',
  landscapeLeft: '90deg',
  portraitUpsideDown: '180deg',
  landscapeRight: '-90deg',
};

export function Upright({children}: {children: ReactNode}): ReactElement {
  const rotation = UPRIGHT_ROTATIONS[useAppSelector(selectDeviceOrientation)];
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{rotate: withTiming(rotation, motion)}],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
