import {defineMessages} from 'react-intl';
import type {ManualControl} from '../../domain/entitlement/tierRules';
import type {ClipCamera} from '../../domain/format/types';
import type {MessageMap} from '../../helpers/locale';

export const messages = defineMessages({
  record: {id: 'recorder.record', defaultMessage: 'Record'},
  pause: {id: 'recorder.pause', defaultMessage: 'Pause'},
  resume: {id: 'recorder.resume', defaultMessage: 'Resume'},
  stop: {id: 'recorder.stop', defaultMessage: 'Stop'},
  recording: {id: 'recorder.recording', defaultMessage: 'Recording'},
  paused: {id: 'recorder.paused', defaultMessage: 'Paused'},
  stopped: {id: 'recorder.stopped', defaultMessage: 'Recording stopped'},
  settings: {id: 'recorder.settings', defaultMessage: 'Settings'},
  formatHint: {
    id: 'recorder.formatHint',
    defaultMessage: 'Opens the format settings',
  },
  mode: {id: 'recorder.mode', defaultMessage: 'Mode'},
  dualModes: {id: 'recorder.dualModes', defaultMessage: 'Dual modes'},
  torch: {id: 'recorder.torch', defaultMessage: 'Torch'},
  timelapse: {id: 'recorder.timelapse', defaultMessage: 'Time-lapse'},
  flipCamera: {id: 'recorder.flipCamera', defaultMessage: 'Flip camera'},
  swapCameras: {id: 'recorder.swapCameras', defaultMessage: 'Swap cameras'},
  showSplit: {id: 'recorder.showSplit', defaultMessage: 'Show split view'},
  showPictureInPicture: {
    id: 'recorder.showPictureInPicture',
    defaultMessage: 'Show picture in picture',
  },
  previewHint: {
    id: 'recorder.previewHint',
    defaultMessage: 'Focuses on the centre',
  },
  cropPosition: {id: 'recorder.cropPosition', defaultMessage: 'Frame position'},
  manualControls: {
    id: 'recorder.manualControls',
    defaultMessage: 'Manual controls',
  },
  automatic: {id: 'recorder.automatic', defaultMessage: 'Auto'},
  reset: {id: 'recorder.reset', defaultMessage: 'Reset'},
  lock: {id: 'recorder.lock', defaultMessage: 'AE/AF lock'},
  locked: {id: 'recorder.locked', defaultMessage: 'AE/AF LOCK'},
  lockedHint: {id: 'recorder.lockedHint', defaultMessage: 'Releases the lock'},
  lut: {id: 'recorder.lut', defaultMessage: 'LUT'},
  editLut: {id: 'recorder.editLut', defaultMessage: 'Edit'},
  bakedLut: {id: 'recorder.bakedLut', defaultMessage: 'LUT BAKED'},
  appleLog: {id: 'recorder.appleLog', defaultMessage: 'LOG'},
  hlg: {id: 'recorder.hlg', defaultMessage: '10-bit HLG'},
  lutHint: {id: 'recorder.lutHint', defaultMessage: 'Shows the LUT controls'},
  guides: {id: 'recorder.guides', defaultMessage: 'Guides and countdown'},
  thirds: {id: 'recorder.thirds', defaultMessage: 'Thirds'},
  safeZone: {id: 'recorder.safeZone', defaultMessage: 'Safe zone'},
  safeZoneDetail: {
    id: 'recorder.safeZoneDetail',
    defaultMessage: 'For TikTok, Reels and Shorts',
  },
  countdown: {id: 'recorder.countdown', defaultMessage: 'Countdown'},
  cancelCountdown: {
    id: 'recorder.cancelCountdown',
    defaultMessage: 'Cancel countdown',
  },
  audioLevel: {id: 'recorder.audioLevel', defaultMessage: 'Audio level'},
  noAudio: {id: 'recorder.noAudio', defaultMessage: 'No sound'},
  storageFull: {
    id: 'recorder.storageFull',
    defaultMessage: 'Not enough space to record',
  },
  storageLow: {
    id: 'recorder.storageLow',
    defaultMessage: 'Storage is almost full',
  },
  hot: {id: 'recorder.hot', defaultMessage: 'Your phone is getting hot'},
  hotDetail: {
    id: 'recorder.hotDetail',
    defaultMessage: 'If it overheats, your take is kept.',
  },
  tooHot: {id: 'recorder.tooHot', defaultMessage: 'Too hot to record'},
  tooHotDetail: {
    id: 'recorder.tooHotDetail',
    defaultMessage: 'Let your phone cool down first.',
  },
  silent: {id: 'recorder.silent', defaultMessage: 'No sound is being recorded'},
  silentDetail: {
    id: 'recorder.silentDetail',
    defaultMessage: 'Check your microphone.',
  },
  cameraStarting: {
    id: 'recorder.cameraStarting',
    defaultMessage: 'Starting the camera',
  },
  cameraUnavailable: {
    id: 'recorder.cameraUnavailable',
    defaultMessage: 'The camera is in use',
  },
  cameraUnavailableDetail: {
    id: 'recorder.cameraUnavailableDetail',
    defaultMessage: 'End your call or close the other camera app.',
  },
  cameraFailed: {
    id: 'recorder.cameraFailed',
    defaultMessage: 'The camera did not start',
  },
  cameraFailedDetail: {
    id: 'recorder.cameraFailedDetail',
    defaultMessage: 'Try again, or choose another mode or format.',
  },
});

export const templates = defineMessages<{
  playbackTime: {duration: string};
  timelapseInterval: {interval: number};
  preview: {camera: string};
  zoomPreset: {zoom: number};
  countdownOption: {seconds: number};
  countdownStatus: {seconds: number};
  minutesLeft: {minutes: number};
  hoursLeft: {hours: number; minutes: number};
  storageFullDetail: {size: string};
  storageLowDetail: {size: string};
}>({
  playbackTime: {
    id: 'recorder.playbackTime',
    defaultMessage: '{duration} of video',
  },
  timelapseInterval: {
    id: 'recorder.timelapseInterval',
    defaultMessage: 'Time-lapse · {interval} s',
  },
  preview: {id: 'recorder.preview', defaultMessage: '{camera} camera preview'},
  zoomPreset: {id: 'recorder.zoomPreset', defaultMessage: 'Zoom {zoom}×'},
  countdownOption: {
    id: 'recorder.countdownOption',
    defaultMessage: '{seconds, plural, =0 {Off} other {# s}}',
  },
  countdownStatus: {
    id: 'recorder.countdownStatus',
    defaultMessage: 'Countdown · {seconds} s',
  },
  minutesLeft: {
    id: 'recorder.minutesLeft',
    defaultMessage: '{minutes, plural, =0 {Under 1 min} other {# min}} left',
  },
  hoursLeft: {
    id: 'recorder.hoursLeft',
    defaultMessage: '{hours} h{minutes, plural, =0 {} other { # min}} left',
  },
  storageFullDetail: {
    id: 'recorder.storageFullDetail',
    defaultMessage: 'Recording needs at least {size} free.',
  },
  storageLowDetail: {
    id: 'recorder.storageLowDetail',
    defaultMessage: 'A take stops safely at {size} free.',
  },
});

export const controlMessages: MessageMap<ManualControl> = defineMessages({
  zoom: {id: 'recorder.control.zoom', defaultMessage: 'Zoom'},
  iso: {id: 'recorder.control.iso', defaultMessage: 'ISO'},
  exposureBias: {id: 'recorder.control.exposureBias', defaultMessage: 'EV'},
  focusPosition: {
    id: 'recorder.control.focusPosition',
    defaultMessage: 'Focus',
  },
});

export const cameraMessages: MessageMap<ClipCamera> = defineMessages({
  front: {id: 'recorder.camera.front', defaultMessage: 'Front'},
  back: {id: 'recorder.camera.back', defaultMessage: 'Back'},
  wide: {id: 'recorder.camera.wide', defaultMessage: 'Wide'},
  ultrawide: {id: 'recorder.camera.ultrawide', defaultMessage: 'Ultra Wide'},
});
