import type {LogProfile} from 'bothways-recorder';
import {defineMessages} from 'react-intl';
import type {BitratePreset, ClipOrientation} from '../../domain/format/types';
import type {MessageMap} from '../../helpers/locale';

export const messages = defineMessages({
  title: {id: 'settings.title', defaultMessage: 'Settings'},
  back: {id: 'settings.back', defaultMessage: 'Back'},
  summary: {id: 'settings.summary', defaultMessage: 'You will record'},
  noCamera: {
    id: 'settings.noCamera',
    defaultMessage: 'No camera is available, so the format is not known yet.',
  },
  storageUnknown: {
    id: 'settings.storageUnknown',
    defaultMessage: 'Free space is not known yet',
  },
  storageFull: {
    id: 'settings.storageFull',
    defaultMessage: 'Not enough space to record',
  },
  keepFreeSettings: {
    id: 'settings.keepFreeSettings',
    defaultMessage: 'Keep the free settings',
  },
  format: {id: 'settings.format', defaultMessage: 'Format'},
  resolution: {id: 'settings.resolution', defaultMessage: 'Resolution'},
  frameRate: {id: 'settings.frameRate', defaultMessage: 'Frame rate'},
  fileType: {id: 'settings.fileType', defaultMessage: 'File type'},
  stabilization: {
    id: 'settings.stabilization',
    defaultMessage: 'Stabilisation',
  },
  quality: {id: 'settings.quality', defaultMessage: 'Quality'},
  color: {id: 'settings.color', defaultMessage: 'Colour'},
  log: {id: 'settings.log', defaultMessage: 'Log profile'},
  timelapse: {id: 'settings.timelapse', defaultMessage: 'Time-lapse'},
  interval: {id: 'settings.interval', defaultMessage: 'One frame every'},
  intervalLabel: {
    id: 'settings.intervalLabel',
    defaultMessage: 'Time-lapse interval',
  },
  proOwned: {
    id: 'settings.proOwned',
    defaultMessage: 'Everything is unlocked.',
  },
  proOffer: {
    id: 'settings.proOffer',
    defaultMessage: 'More quality, more control',
  },
  upgrade: {id: 'settings.upgrade', defaultMessage: 'Upgrade'},
  active: {id: 'settings.active', defaultMessage: 'Active'},
  paused: {id: 'settings.paused', defaultMessage: 'Paused'},
  watermark: {id: 'settings.watermark', defaultMessage: 'Watermark'},
  watermarkOnDual: {
    id: 'settings.watermarkOnDual',
    defaultMessage: 'Only in Dual Rear and Front\u00a0+\u00a0Back',
  },
  removeWatermark: {id: 'settings.removeWatermark', defaultMessage: 'Remove'},
  off: {id: 'settings.off', defaultMessage: 'Off'},
  about: {id: 'settings.about', defaultMessage: 'About'},
  diagnostics: {
    id: 'settings.diagnostics',
    defaultMessage: 'Share diagnostics',
  },
  diagnosticsDetail: {
    id: 'settings.diagnosticsDetail',
    defaultMessage: 'Anonymous usage and errors. Never your footage.',
  },
  diagnosticsUnavailable: {
    id: 'settings.diagnosticsUnavailable',
    defaultMessage: 'This version collects nothing.',
  },
  version: {id: 'settings.version', defaultMessage: 'Version'},
});

export const templates = defineMessages<{
  clips: {portraitSize: string; landscapeSize: string; bitrate: string};
  upscale: {orientation: ClipOrientation; factor: number};
  timeLeft: {duration: string};
  storage: {freeSpace: string; rate: string};
  seconds: {seconds: number};
  minutes: {minutes: number};
  hours: {hours: number};
  playback: {speed: number; recordingMinutes: number; playbackSeconds: number};
  unsupportedOptions: {options: string};
  fps: {fps: number};
}>({
  clips: {
    id: 'settings.clips',
    defaultMessage: '{portraitSize} and {landscapeSize} · {bitrate}\u00a0each',
  },
  upscale: {
    id: 'settings.upscale',
    defaultMessage:
      'The {orientation, select, portrait {portrait} other {landscape}} clip is enlarged {factor}× from the camera’s picture, so it can look softer.',
  },
  timeLeft: {id: 'settings.timeLeft', defaultMessage: 'About {duration} left'},
  storage: {
    id: 'settings.storage',
    defaultMessage: '{freeSpace} free · {rate}/min',
  },
  seconds: {id: 'settings.seconds', defaultMessage: '{seconds} s'},
  minutes: {id: 'settings.minutes', defaultMessage: '{minutes} min'},
  hours: {id: 'settings.hours', defaultMessage: '{hours} h'},
  playback: {
    id: 'settings.playback',
    defaultMessage:
      '{speed}× speed: {recordingMinutes} min plays back in {playbackSeconds}\u00a0s.',
  },
  unsupportedOptions: {
    id: 'settings.unsupportedOptions',
    defaultMessage: 'Not supported on this device: {options}',
  },
  fps: {id: 'settings.fps', defaultMessage: '{fps} fps'},
});

export const presetMessages: MessageMap<BitratePreset> = defineMessages({
  dataSaver: {id: 'settings.preset.dataSaver', defaultMessage: 'Data Saver'},
  standard: {id: 'settings.preset.standard', defaultMessage: 'Standard'},
  high: {id: 'settings.preset.high', defaultMessage: 'High Quality'},
  max: {id: 'settings.preset.max', defaultMessage: 'Max Quality'},
});

export const logProfileMessages: MessageMap<LogProfile> = defineMessages({
  appleLog: {
    id: 'settings.log.appleLog',
    defaultMessage: 'Apple Log, for grading later',
  },
  hlg: {
    id: 'settings.log.hlg',
    defaultMessage: '10-bit HLG, for grading later',
  },
});
