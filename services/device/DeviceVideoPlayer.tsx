import {useImperativeHandle, useMemo, useRef, type ReactElement} from 'react';
import Video, {type VideoRef} from 'react-native-video';
import type {VideoPlayerProps} from '../VideoPlayer';

const PROGRESS_INTERVAL_MS = 100;

/** The library's patch selects a `TextureView` on Android, where its `viewType` prop has no effect. */
export function DeviceVideoPlayer({
  ref,
  uri,
  isPaused,
  onLoad,
  onProgress,
  onEnd,
  onError,
  style,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri}), [uri]);
  useImperativeHandle(ref, () => ({
    seekTo: positionMs => videoRef.current?.seek(positionMs / 1000),
  }));
  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      resizeMode="contain"
      // On iOS the player selects the playback category once, when it mounts. Without this prop it also
      // reverts category changes and deactivates the session, which silences the restarting recorder.
      disableAudioSessionManagement
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={({duration}) => onLoad(duration * 1000)}
      onProgress={({currentTime}) => onProgress(currentTime * 1000)}
      onEnd={onEnd}
      onError={() => onError()}
      style={style}
    />
  );
}
