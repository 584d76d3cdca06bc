import type {IntlShape} from 'react-intl';
import {onlyClipMessages, takeMessages} from '../../components/take/messages';
import {formatSaveAdvice} from '../../components/take/takeFormatters';
import {
  getUsableClips,
  hasLocalFile,
  hasPartialClip,
} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import type {SaveStatus} from '../../store/takes/selectors';
import {messages, templates} from './messages';

type NoticeParams = {
  take: Take;
  status: SaveStatus;
  bytesToFree: number;
  isTakeActive: boolean;
};

/** One sentence for each way in which the take differs from two saved, playable clips. */
export function getNoticeTexts(
  intl: IntlShape,
  {take, status, bytesToFree, isTakeActive}: NoticeParams,
): string[] {
  const [firstClip, secondClip] = getUsableClips(take);
  if (!firstClip) {
    return [intl.formatMessage(takeMessages.unreadable)];
  }
  const isSaveBlocked =
    status === 'accessDenied' ||
    status === 'storageFull' ||
    status === 'saveFailed';
  const deletedClipCount = take.clips.filter(
    ({fileState}) => fileState === 'deleted',
  ).length;
  return [
    isSaveBlocked && formatSaveAdvice(intl, status, bytesToFree),
    !secondClip && intl.formatMessage(onlyClipMessages[firstClip.orientation]),
    hasPartialClip(take) && intl.formatMessage(messages.unfinished),
    deletedClipCount > 0 &&
      intl.formatMessage(templates.onlyInPhotos, {count: deletedClipCount}),
    take.droppedFrameCount > 0 &&
      intl.formatMessage(templates.droppedFrames, {
        count: take.droppedFrameCount,
        fps: take.effectiveFormat.fps,
      }),
    isTakeActive &&
      take.clips.some(hasLocalFile) &&
      intl.formatMessage(takeMessages.playbackLocked),
  ].filter(text => text !== false);
}
