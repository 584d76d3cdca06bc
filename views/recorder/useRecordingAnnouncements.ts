import {useIntl, type MessageDescriptor} from 'react-intl';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useAppSelector} from '../../store/hooks';
import {
  selectRecordingStatus,
  type RecordingStatus,
} from '../../store/recording/slice';
import {messages} from './messages';

const statusMessages: Partial<Record<RecordingStatus, MessageDescriptor>> = {
  recording: messages.recording,
  paused: messages.paused,
  stopping: messages.stopped,
};

export function useRecordingAnnouncements(): void {
  const intl = useIntl();
  const message = statusMessages[useAppSelector(selectRecordingStatus)];
  useAnnouncement(message ? intl.formatMessage(message) : null);
}
