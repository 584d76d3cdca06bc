import type {Spec} from 'bothways-recorder';
import type {StyleProp, TurboModule, ViewStyle} from 'react-native';

export type Recorder = Omit<Spec, keyof TurboModule>;

export type CameraPreviewProps = {
  streamIndex: number;
  style?: StyleProp<ViewStyle>;
};
