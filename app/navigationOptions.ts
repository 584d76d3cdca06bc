import {Platform} from 'react-native';
import {
  OptionsModalPresentationStyle,
  OptionsModalTransitionStyle,
  type Options,
} from 'react-native-navigation';
import {colors, motion} from '../helpers/theme';
import type {Presentation} from './presentations';

/** Screens draw their own headers, and extend under the system bars. */
export const defaultOptions: Options = {
  topBar: {visible: false},
  statusBar: {style: 'light', drawBehind: true, backgroundColor: 'transparent'},
  navigationBar: {drawBehind: true, backgroundColor: 'transparent'},
  window: {backgroundColor: colors.background},
  layout: {
    orientation: ['portrait'],
    backgroundColor: colors.background,
    componentBackgroundColor: colors.background,
  },
};

const fadingOverlayOptions: Options =
  Platform.OS === 'ios'
    ? {
        modalPresentationStyle: OptionsModalPresentationStyle.overFullScreen,
        modalTransitionStyle: OptionsModalTransitionStyle.crossDissolve,
      }
    : {
        // The only style for which Android keeps the screen below attached.
        modalPresentationStyle:
          OptionsModalPresentationStyle.overCurrentContext,
        animations: {
          showModal: {enter: {alpha: {from: 0, to: 1, ...motion}}},
          dismissModal: {exit: {alpha: {from: 1, to: 0, ...motion}}},
        },
      };

export const presentationOptions: Record<Presentation, Options> = {
  stack: {},
  modal: {modalPresentationStyle: OptionsModalPresentationStyle.fullScreen},
  immersive: {
    modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
    statusBar: {visible: false},
  },
  sheet: {
    ...fadingOverlayOptions,
    layout: {
      backgroundColor: 'transparent',
      componentBackgroundColor: 'transparent',
    },
  },
};
