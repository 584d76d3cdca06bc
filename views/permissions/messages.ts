import {defineMessages} from 'react-intl';
import type {MessageMap} from '../../helpers/locale';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/Permissions';

export const messages = defineMessages({
  subtitle: {
    id: 'permissions.subtitle',
    defaultMessage: 'No account. Your footage stays on this phone.',
  },
  grant: {id: 'permissions.grant', defaultMessage: 'Grant'},
  continue: {id: 'permissions.continue', defaultMessage: 'Continue'},
  captureMissing: {
    id: 'permissions.captureMissing',
    defaultMessage: 'Recording needs the camera and the microphone.',
  },
  captureRestricted: {
    id: 'permissions.captureRestricted',
    defaultMessage:
      'Parental controls or a work profile block recording. Ask whoever manages this phone.',
  },
  photosMissing: {
    id: 'permissions.photosMissing',
    defaultMessage: 'Without Photos access, your takes stay in this app.',
  },
  ready: {id: 'permissions.ready', defaultMessage: 'You are ready to record.'},
});

export const nameMessages: MessageMap<PermissionName> = defineMessages({
  camera: {id: 'permissions.camera', defaultMessage: 'Camera'},
  microphone: {id: 'permissions.microphone', defaultMessage: 'Microphone'},
  photos: {id: 'permissions.photos', defaultMessage: 'Photos'},
});

export const purposeMessages: MessageMap<PermissionName> = defineMessages({
  camera: {
    id: 'permissions.camera.purpose',
    defaultMessage: 'To film your takes',
  },
  microphone: {
    id: 'permissions.microphone.purpose',
    defaultMessage: 'To record their sound',
  },
  photos: {
    id: 'permissions.photos.purpose',
    defaultMessage: 'Only to add your clips',
  },
});

export const statusMessages: MessageMap<
  Exclude<PermissionStatus, 'notRequested'>
> = defineMessages({
  granted: {id: 'permissions.granted', defaultMessage: 'Allowed'},
  denied: {id: 'permissions.denied', defaultMessage: 'Denied'},
  restricted: {
    id: 'permissions.restricted',
    defaultMessage: 'Restricted on this phone',
  },
});

export const templates = defineMessages<{title: {br: string}}>({
  title: {
    id: 'permissions.title',
    defaultMessage: 'One take.{br}Both formats.',
  },
});
