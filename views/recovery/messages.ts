import {defineMessages} from 'react-intl';
import type {RecoveryCause} from '../../domain/take/types';
import type {MessageMap} from '../../helpers/locale';

export const messages = defineMessages({
  title: {id: 'recovery.title', defaultMessage: 'We recovered your take'},
  unreadableTitle: {
    id: 'recovery.unreadableTitle',
    defaultMessage: 'This take could not be recovered',
  },
  bothClips: {
    id: 'recovery.bothClips',
    defaultMessage: 'Both clips can be saved.',
  },
  save: {id: 'recovery.save', defaultMessage: 'Save recovered clip'},
  later: {id: 'recovery.later', defaultMessage: 'Decide later'},
  previous: {id: 'recovery.previous', defaultMessage: 'Previous take'},
  next: {id: 'recovery.next', defaultMessage: 'Next take'},
});

export const templates = defineMessages<{
  position: {number: number; count: number};
}>({
  position: {
    id: 'recovery.position',
    defaultMessage: 'Take {number} of {count}',
  },
});

export const causeMessages: MessageMap<RecoveryCause> = defineMessages({
  background: {
    id: 'recovery.cause.background',
    defaultMessage: 'Recording stopped when you left Bothways.',
  },
  call: {
    id: 'recovery.cause.call',
    defaultMessage: 'A call interrupted your recording.',
  },
  cameraLost: {
    id: 'recovery.cause.cameraLost',
    defaultMessage: 'The camera became unavailable while you were recording.',
  },
  thermal: {
    id: 'recovery.cause.thermal',
    defaultMessage: 'Your phone got too hot to keep recording.',
  },
  lowStorage: {
    id: 'recovery.cause.lowStorage',
    defaultMessage: 'Your phone was about to run out of space.',
  },
  writerError: {
    id: 'recovery.cause.writerError',
    defaultMessage: 'A hardware error stopped your recording.',
  },
  crash: {
    id: 'recovery.cause.crash',
    defaultMessage: 'Bothways closed while you were recording.',
  },
  unknown: {
    id: 'recovery.cause.unknown',
    defaultMessage: 'This recording may not have reached Photos.',
  },
});
