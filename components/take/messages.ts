import {defineMessages} from 'react-intl';
import type {ClipOrientation} from '../../domain/format/types';
import type {MessageMap} from '../../helpers/locale';
import type {SaveStatus, UnsavedStatus} from '../../store/takes/selectors';

export const takeMessages = defineMessages({
  clip: {id: 'take.clip', defaultMessage: 'Clip'},
  saving: {id: 'take.saving', defaultMessage: 'Saving to Photos…'},
  discard: {id: 'take.discard', defaultMessage: 'Discard'},
  discardQuestion: {
    id: 'take.discard.question',
    defaultMessage: 'Discard this take?',
  },
  discardWarning: {
    id: 'take.discard.warning',
    defaultMessage: 'Its unsaved clips will be lost.',
  },
  confirmDiscard: {
    id: 'take.discard.confirm',
    defaultMessage: 'Discard take',
  },
  keep: {id: 'take.discard.keep', defaultMessage: 'Keep it'},
  unreadable: {
    id: 'take.unreadable',
    defaultMessage: 'Its files are damaged and cannot be played or saved.',
  },
  playbackLocked: {
    id: 'take.playbackLocked',
    defaultMessage: 'You can play this take when you stop recording.',
  },
});

export const takeTemplates = defineMessages<{
  today: {time: string};
  yesterday: {time: string};
}>({
  today: {
    id: 'take.today',
    defaultMessage: 'Today, {time}',
  },
  yesterday: {
    id: 'take.yesterday',
    defaultMessage: 'Yesterday, {time}',
  },
});

export const playMessages: MessageMap<ClipOrientation> = defineMessages({
  portrait: {id: 'take.play.portrait', defaultMessage: 'Play Portrait'},
  landscape: {id: 'take.play.landscape', defaultMessage: 'Play Landscape'},
});

export const shareMessages: MessageMap<ClipOrientation> = defineMessages({
  portrait: {id: 'take.share.portrait', defaultMessage: 'Share Portrait'},
  landscape: {id: 'take.share.landscape', defaultMessage: 'Share Landscape'},
});

export const onlyClipMessages: MessageMap<ClipOrientation> = defineMessages({
  portrait: {
    id: 'take.onlyClip.portrait',
    defaultMessage: 'Only the portrait clip could be recovered.',
  },
  landscape: {
    id: 'take.onlyClip.landscape',
    defaultMessage: 'Only the landscape clip could be recovered.',
  },
});

const {localOnly} = defineMessages({
  localOnly: {
    id: 'take.status.localOnly',
    defaultMessage: 'Saved in this app only',
  },
});

export const saveStatusMessages: MessageMap<SaveStatus> = defineMessages({
  saving: takeMessages.saving,
  saved: {id: 'take.status.saved', defaultMessage: 'Saved to Photos'},
  accessDenied: localOnly,
  storageFull: localOnly,
  saveFailed: localOnly,
  awaitingRecovery: {
    id: 'take.status.awaitingRecovery',
    defaultMessage: 'Interrupted',
  },
  unreadable: {id: 'take.status.unreadable', defaultMessage: 'Damaged'},
});

/** The next step for one take or for several. */
export const saveAdviceMessages: MessageMap<UnsavedStatus> = defineMessages({
  saving: takeMessages.saving,
  accessDenied: {
    id: 'take.advice.accessDenied',
    defaultMessage: 'Allow Photos access to save.',
  },
  storageFull: {
    id: 'take.advice.storageFull',
    defaultMessage: 'Free up {size} to save.',
  },
  saveFailed: {
    id: 'take.advice.saveFailed',
    defaultMessage: 'Saving did not work. Try again.',
  },
});
