import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type VideoPlayerHandle = {seekTo(positionMs: number): void};

/**
 * Fits the video inside its bounds and shows no controls. It follows the rotation and the
 * rounded corners of its parent, which on Android needs a `TextureView`, not a `SurfaceView`.
 */
export type VideoPlayerProps = {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  isPaused: boolean;
  /** Called for each `uri`, once `seekTo` works. */
  onLoad(durationMs: number): void;
  onProgress(positionMs: number): void;
  onEnd(): void;
  onError(): void;
  style?: StyleProp<ViewStyle>;
};
