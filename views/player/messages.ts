import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  play: {id: 'player.play', defaultMessage: 'Play'},
  pause: {id: 'player.pause', defaultMessage: 'Pause'},
  replay: {id: 'player.replay', defaultMessage: 'Play again'},
  position: {id: 'player.position', defaultMessage: 'Position'},
  enterFullScreen: {
    id: 'player.enterFullScreen',
    defaultMessage: 'Fill the screen',
  },
  exitFullScreen: {
    id: 'player.exitFullScreen',
    defaultMessage: 'Leave full screen',
  },
  picture: {id: 'player.picture', defaultMessage: 'Video'},
  pictureHint: {id: 'player.pictureHint', defaultMessage: 'Pauses or plays'},
  loading: {id: 'player.loading', defaultMessage: 'Loading the clip'},
  unplayableTitle: {
    id: 'player.unplayable.title',
    defaultMessage: 'This clip will not play here',
  },
  unplayableDetail: {
    id: 'player.unplayable.detail',
    defaultMessage: 'Share it to try it in another app.',
  },
});

export const templates = defineMessages<{
  positionValue: {position: string; duration: string};
}>({
  positionValue: {
    id: 'player.positionValue',
    defaultMessage: '{position} of {duration}',
  },
});
