import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'latestTake.title', defaultMessage: 'Latest Take'},
  earlierTitle: {
    id: 'latestTake.earlierTitle',
    defaultMessage: 'Earlier Take',
  },
  unsavedTitle: {
    id: 'latestTake.unsavedTitle',
    defaultMessage: 'Unsaved Take',
  },
  emptyTitle: {id: 'latestTake.empty.title', defaultMessage: 'No takes yet'},
  emptyDetail: {
    id: 'latestTake.empty.detail',
    defaultMessage:
      'Record once and you get a portrait clip and a landscape clip, ready to share from here.',
  },
  backToCamera: {
    id: 'latestTake.backToCamera',
    defaultMessage: 'Back to the camera',
  },
  savingTitle: {
    id: 'latestTake.saving.title',
    defaultMessage: 'Saving your take…',
  },
  savingDetail: {
    id: 'latestTake.saving.detail',
    defaultMessage: 'You can already record the next one.',
  },
  duration: {id: 'latestTake.duration', defaultMessage: 'Duration'},
  frameRate: {id: 'latestTake.frameRate', defaultMessage: 'Frame rate'},
  format: {id: 'latestTake.format', defaultMessage: 'Format'},
  timelapse: {id: 'latestTake.timelapse', defaultMessage: 'Time-lapse'},
  log: {id: 'latestTake.log', defaultMessage: 'Log'},
  watermarked: {id: 'latestTake.watermarked', defaultMessage: 'Watermarked'},
  shareBoth: {id: 'latestTake.shareBoth', defaultMessage: 'Share Both'},
  openInPhotos: {
    id: 'latestTake.openInPhotos',
    defaultMessage: 'Open in Photos',
  },
  saveToPhotos: {
    id: 'latestTake.saveToPhotos',
    defaultMessage: 'Save to Photos',
  },
  unfinished: {
    id: 'latestTake.unfinished',
    defaultMessage: 'A clip can be played and shared once it is saved.',
  },
});

export const templates = defineMessages<{
  fps: {fps: number};
  droppedFrames: {count: number; fps: number};
  onlyInPhotos: {count: number};
}>({
  fps: {
    id: 'latestTake.fps',
    defaultMessage: '{fps} fps',
  },
  droppedFrames: {
    id: 'latestTake.droppedFrames',
    defaultMessage:
      'Your phone could not hold {fps}\u00a0fps and dropped {count, plural, one {# frame} other {# frames}}.',
  },
  onlyInPhotos: {
    id: 'latestTake.onlyInPhotos',
    defaultMessage:
      'To free up space, {count, plural, one {one clip is} other {both clips are}} now only in Photos.',
  },
});
