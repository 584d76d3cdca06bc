import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../Haptics';

export const deviceHaptics: Haptics = {
  playLightImpact: () => trigger('impactLight'),
};
