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
  'camera/modeUnsupported': {
    id: 'toast.modeUnsupported',
    defaultMessage: 'This phone cannot run those two cameras at once.',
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
  'recording/lockedDuringTake': {
    id: 'toast.lockedDuringTake',
    defaultMessage: 'Stop recording first.',
  },
});
