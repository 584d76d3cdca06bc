import {useRef, useState} from 'react';
import type {
  VideoPlayerHandle,
  VideoPlayerProps,
} from '../../services/VideoPlayer';

type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'ended' | 'unplayable';

export type Playback = {
  status: PlaybackStatus;
  positionMs: number;
  durationMs: number;
  videoProps: VideoPlayerProps;
  togglePlayback(): void;
  pausePlayback(): void;
  /** Shows the frame at `positionMs` and holds playback until `finishScrubbing`. */
  scrubTo(positionMs: number): void;
  finishScrubbing(positionMs: number): void;
};

type LoadState = {uri: string; status: 'loading' | 'loaded' | 'failed'};

/** The position and the play state carry over when `uri` changes, because the clips of a take share one timeline. */
export function usePlayback(uri: string, expectedDurationMs: number): Playback {
  const videoRef = useRef<VideoPlayerHandle>(null);
  const [load, setLoad] = useState<LoadState>({uri, status: 'loading'});
  const [transport, setTransport] = useState<'playing' | 'paused' | 'ended'>(
    'playing',
  );
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const [durationMs, setDurationMs] = useState(expectedDurationMs);
  if (load.uri !== uri) {
    setLoad({uri, status: 'loading'});
  }

  const statuses: Record<LoadState['status'], PlaybackStatus> = {
    loading: 'loading',
    loaded: transport,
    failed: 'unplayable',
  };
  const status = statuses[load.status];
  const isAdvancing = status === 'playing' && !isScrubbing;

  const seekTo = (targetMs: number): void => {
    setPositionMs(targetMs);
    videoRef.current?.seekTo(targetMs);
  };

  return {
    status,
    positionMs,
    durationMs,
    videoProps: {
      ref: videoRef,
      uri,
      isPaused: !isAdvancing,
      onLoad(loadedDurationMs) {
        setLoad({uri, status: 'loaded'});
        setDurationMs(loadedDurationMs);
        if (positionMs > 0) {
          seekTo(Math.min(positionMs, loadedDurationMs));
        }
      },
      onProgress(progressMs) {
        // A clip that is loading reports 0, which would replace the kept position.
        if (isAdvancing) {
          setPositionMs(progressMs);
        }
      },
      onEnd() {
        if (!isScrubbing) {
          setTransport('ended');
          setPositionMs(durationMs);
        }
      },
      onError: () => setLoad({uri, status: 'failed'}),
    },
    togglePlayback() {
      if (transport === 'ended') {
        seekTo(0);
      }
      setTransport(transport === 'playing' ? 'paused' : 'playing');
    },
    pausePlayback() {
      setTransport(current => (current === 'playing' ? 'paused' : current));
    },
    scrubTo(targetMs) {
      setIsScrubbing(true);
      setTransport(current => (current === 'ended' ? 'paused' : current));
      seekTo(targetMs);
    },
    finishScrubbing(targetMs) {
      setIsScrubbing(false);
      // Android reports the end once, during the drag, and not again when playback resumes there.
      if (targetMs >= durationMs) {
        setTransport('ended');
      }
    },
  };
}
