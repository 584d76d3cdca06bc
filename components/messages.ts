import {defineMessages} from 'react-intl';
import type {MessageMap} from '../helpers/locale';
import type {ToastCode} from '../store/toast';

export const messages = defineMessages({
  close: {id: 'common.close', defaultMessage: 'Close'},
  cancel: {id: 'common.cancel', defaultMessage: 'Cancel'},
  retry: {id: 'common.retry', defaultMessage: 'Retry'},
  openSettings: {id: 'common.openSettings', defaultMessage: 'Open Settings'},
  pro: {id: 'common.pro', defaultMessage: 'Pro'},
  needsPro: {id: 'common.needsPro', defaultMessage: 'Needs Pro'},
  unsupported: {
    id: 'common.unsupported',
    defaultMessage: 'Not supported on this device',
  },
});

export const toastMessages: MessageMap<ToastCode> = defineMessages({
  'camera/manualIso': {
    id: 'toast.manualIso',
    defaultMessage: 'Set ISO to Auto to use EV.',
  },
  'camera/controlUnsupported': messages.unsupported,
  'camera/torchUnavailable': {
    id: 'toast.torchUnavailable',
    defaultMessage: 'The torch is not available right now.',
  },
  'camera/torchBackOnly': {
    id: 'toast.torchBackOnly',
    defaultMessage: 'The torch works with the back camera only.',
  },
  'pro/unlocked': {
    id: 'toast.proUnlocked',
    defaultMessage: 'Bothways Pro is unlocked. Thank you!',
  },
  'pro/restored': {
    id: 'toast.proRestored',
    defaultMessage: 'Bothways Pro is restored.',
  },
  'pro/nothingToRestore': {
    id: 'toast.nothingToRestore',
    defaultMessage: 'This store account has no purchase to restore.',
  },
  'pro/restoreFailed': {
    id: 'toast.restoreFailed',
    defaultMessage: 'Your purchases were not restored. Try again in Settings.',
  },
  'recording/cameraNotReady': {
    id: 'toast.cameraNotReady',
    defaultMessage: 'The camera is not ready yet.',
  },
  'recording/tooHot': {
    id: 'toast.tooHot',
    defaultMessage: 'Your phone is too hot to record. Let it cool down.',
  },
  'recording/storageFull': {
    id: 'toast.storageFull',
    defaultMessage: 'Not enough space. Recording needs 500 MB free.',
  },
  'recording/startFailed': {
    id: 'toast.startFailed',
    defaultMessage: 'Recording could not start. Try again.',
  },
  'recording/stopFailed': {
    id: 'toast.stopFailed',
    defaultMessage: 'Recording did not stop. Try again.',
  },
  'recording/noFrames': {
    id: 'toast.noFrames',
    defaultMessage: 'That take ended before anything was recorded.',
  },
  'takes/openFailed': {
    id: 'toast.openFailed',
    defaultMessage: 'That app could not be opened.',
  },
  'lut/missing': {
    id: 'toast.lutMissing',
    defaultMessage:
      'That LUT is no longer on this phone. Import it again to use it.',
  },
  'lut/loadFailed': {
    id: 'toast.lutLoadFailed',
    defaultMessage: 'That LUT could not be loaded, so it is turned off.',
  },
  'lut/pickerFailed': {
    id: 'toast.lutPickerFailed',
    defaultMessage: 'That file could not be opened. Try again.',
  },
  'lut/removeFailed': {
    id: 'toast.lutRemoveFailed',
    defaultMessage: 'The LUT could not be removed. Try again.',
  },
  'lut/bakeSkipped': {
    id: 'toast.lutBakeSkipped',
    defaultMessage: 'The LUT was still loading, so this take is in log.',
  },
  'takes/saved': {id: 'toast.saved', defaultMessage: 'Saved to Photos.'},
  'takes/clipUnreadable': {
    id: 'toast.clipUnreadable',
    defaultMessage: 'One clip of that take is damaged. The other is safe.',
  },
  'takes/filesMissing': {
    id: 'toast.filesMissing',
    defaultMessage: 'An unsaved take is no longer on this phone.',
  },
  'takes/shareFailed': {
    id: 'toast.shareFailed',
    defaultMessage: 'Sharing did not work. Try again.',
  },
  'recording/lockedDuringTake': {
    id: 'toast.lockedDuringTake',
    defaultMessage: 'Stop recording first.',
  },
});
