import {useEffect, useImperativeHandle, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {VideoPlayerProps} from '../../services/VideoPlayer';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

export function BrowserVideoPlayer({
  ref,
  uri,
  isPaused,
  onLoad,
  onProgress,
  onEnd,
  onError,
  style,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      videoRef.current!.currentTime = positionMs / 1000;
    },
  }));
  useEffect(() => {
    if (isPaused) {
      videoRef.current!.pause();
    } else {
      // A later pause or source rejects this call; a decoding failure reaches `onError`.
      videoRef.current!.play().catch(() => {});
    }
  }, [isPaused, uri]);
  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={uri}
        style={VIDEO_STYLE}
        onLoadedMetadata={event => onLoad(event.currentTarget.duration * 1000)}
        onTimeUpdate={event =>
          onProgress(event.currentTarget.currentTime * 1000)
        }
        onEnded={onEnd}
        onError={onError}
      />
    </View>
  );
}
