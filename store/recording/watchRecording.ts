import {watchSelector} from '../listeners';
import {selectHasCaptureAccess} from '../permissions';
import {watchForeground} from '../system';
import type {AppThunk} from '../types';
import {synchronizeRecording} from './runningTake';
import {recordingProgressed} from './slice';
import {stopRecording} from './thunks';

export function watchRecording(): AppThunk {
  return (dispatch, _getState, {recorder}) => {
    recorder.onRecordingProgress(progress => {
      dispatch(recordingProgressed(progress));
    });
    recorder.onInterrupted(() => dispatch(synchronizeRecording()));
    dispatch(watchForeground(() => dispatch(synchronizeRecording())));
    dispatch(
      watchSelector(
        selectHasCaptureAccess,
        hasAccess => hasAccess || dispatch(stopRecording()),
      ),
    );
  };
}
