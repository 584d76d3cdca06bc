import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'unsavedTakes.title', defaultMessage: 'Not in Photos yet'},
  save: {id: 'unsavedTakes.save', defaultMessage: 'Save'},
  share: {id: 'unsavedTakes.share', defaultMessage: 'Share'},
  saveAll: {id: 'unsavedTakes.saveAll', defaultMessage: 'Save all to Photos'},
  open: {id: 'unsavedTakes.open', defaultMessage: 'Opens the take'},
  review: {id: 'unsavedTakes.review', defaultMessage: 'Review'},
  reviewDetail: {
    id: 'unsavedTakes.reviewDetail',
    defaultMessage: 'Choose what to keep.',
  },
});

export const templates = defineMessages<{
  summary: {count: number; size: string};
  unsavedCount: {count: number};
  interruptedCount: {count: number};
}>({
  summary: {
    id: 'unsavedTakes.summary',
    defaultMessage:
      '{count, plural, one {# take} other {# takes}} · {size} kept in this app',
  },
  unsavedCount: {
    id: 'unsavedTakes.unsavedCount',
    defaultMessage:
      '{count, plural, one {# take is} other {# takes are}} not in Photos yet',
  },
  interruptedCount: {
    id: 'unsavedTakes.interruptedCount',
    defaultMessage:
      '{count, plural, one {# take was} other {# takes were}} interrupted',
  },
});
