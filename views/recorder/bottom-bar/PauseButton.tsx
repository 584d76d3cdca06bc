import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {selectTimelapseIntervalSec} from '../../../store/camera/selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectRecordingStatus} from '../../../store/recording/slice';
import {pauseRecording, resumeRecording} from '../../../store/recording/thunks';
import {messages} from '../messages';
import {UprightButton} from '../UprightButton';

export function PauseButton(): ReactElement | null {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectRecordingStatus);
  const isTimelapse = useAppSelector(selectTimelapseIntervalSec) !== null;
  if (isTimelapse) {
    return null;
  }
  return status === 'paused' ? (
    <UprightButton
      icon="play"
      label={intl.formatMessage(messages.resume)}
      color="textInverse"
      background="text"
      onPress={() => dispatch(resumeRecording())}
    />
  ) : (
    <UprightButton
      icon="pause"
      label={intl.formatMessage(messages.pause)}
      background="surfaceRaised"
      disabled={status !== 'recording'}
      onPress={() => dispatch(pauseRecording())}
    />
  );
}
