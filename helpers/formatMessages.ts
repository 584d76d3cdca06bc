import {defineMessages, type IntlShape} from 'react-intl';
import type {
  BitratePreset,
  CaptureMode,
  ClipOrientation,
  DowngradeReason,
  EffectiveFormat,
} from '../domain/format/types';
import {
  CODEC_LABELS,
  formatBitrate,
  joinDetails,
  RESOLUTION_LABELS,
} from './formatters';
import type {MessageMap} from './locale';

export const modeMessages: MessageMap<CaptureMode> = defineMessages({
  single: {id: 'mode.single', defaultMessage: 'Single'},
  dualRear: {id: 'mode.dualRear', defaultMessage: 'Dual Rear'},
  frontBack: {id: 'mode.frontBack', defaultMessage: 'Front + Back'},
});

export const orientationMessages: MessageMap<ClipOrientation> = defineMessages({
  portrait: {id: 'orientation.portrait', defaultMessage: 'Portrait'},
  landscape: {id: 'orientation.landscape', defaultMessage: 'Landscape'},
});

const shortPresetMessages: MessageMap<BitratePreset> = defineMessages({
  dataSaver: {id: 'preset.dataSaver', defaultMessage: 'Data Saver'},
  standard: {id: 'preset.standard', defaultMessage: 'Standard'},
  high: {id: 'preset.high', defaultMessage: 'High'},
  max: {id: 'preset.max', defaultMessage: 'Max'},
});

const downgradeMessages: MessageMap<DowngradeReason> = defineMessages({
  'mode/hardware': {
    id: 'downgrade.mode',
    defaultMessage: 'This device cannot run both cameras; using Single.',
  },
  'camera/hardware': {
    id: 'downgrade.camera',
    defaultMessage: 'That camera is not available; using the other one.',
  },
  'resolution/tier': {
    id: 'downgrade.resolution.tier',
    defaultMessage: '4K needs Pro; using 1080p.',
  },
  'resolution/thermal': {
    id: 'downgrade.resolution.thermal',
    defaultMessage: 'Your phone is too hot for dual 4K; using 1080p.',
  },
  'resolution/hardware': {
    id: 'downgrade.resolution.hardware',
    defaultMessage:
      'This camera cannot record 4K with these settings; using 1080p.',
  },
  'resolution/dualHardware': {
    id: 'downgrade.resolution.dualHardware',
    defaultMessage: 'Dual 4K not sustained; using 1080p.',
  },
  'resolution/encoder': {
    id: 'downgrade.resolution.encoder',
    defaultMessage: 'Your phone could not start two 4K clips; using 1080p.',
  },
  'fps/hardware': {
    id: 'downgrade.fps',
    defaultMessage: 'That frame rate is not available here; using {fps} fps.',
  },
  'stabilization/hardware': {
    id: 'downgrade.stabilization',
    defaultMessage:
      'Stabilisation is not available here; recording without it.',
  },
  'bitratePreset/tier': {
    id: 'downgrade.bitratePreset',
    defaultMessage: 'High and Max Quality need Pro; using Standard.',
  },
  'bitrate/encoder': {
    id: 'downgrade.bitrate',
    defaultMessage: 'This device records at most {bitrate} for each clip.',
  },
  'codec/encoder': {
    id: 'downgrade.codec',
    defaultMessage: 'Your phone could not start two HEVC clips; using H.264.',
  },
  'timelapse/tier': {
    id: 'downgrade.timelapse',
    defaultMessage: 'Dual time-lapse needs Pro; recording at normal speed.',
  },
  'log/mode': {
    id: 'downgrade.log.mode',
    defaultMessage: 'Log requires single-lens mode.',
  },
  'log/device': {
    id: 'downgrade.log.device',
    defaultMessage: 'Log is not supported on this device.',
  },
  'log/camera': {
    id: 'downgrade.log.camera',
    defaultMessage: 'Log is not supported on this camera.',
  },
  'log/format': {
    id: 'downgrade.log.format',
    defaultMessage:
      'Log is not available at {resolution} and {fps} fps with these settings.',
  },
  'log/tier': {
    id: 'downgrade.log.tier',
    defaultMessage: 'Log needs Pro; recording normal video.',
  },
});

/** For example `4K30 · HEVC · MOV · High`. */
export function formatEffectiveFormat(
  intl: IntlShape,
  format: EffectiveFormat,
): string {
  return joinDetails(
    `${RESOLUTION_LABELS[format.resolution]}${format.fps}`,
    CODEC_LABELS[format.codec],
    format.container.toUpperCase(),
    intl.formatMessage(shortPresetMessages[format.bitratePreset]),
  );
}

export function formatDowngradeReason(
  intl: IntlShape,
  reason: DowngradeReason,
  format: EffectiveFormat,
): string {
  return intl.formatMessage(downgradeMessages[reason], {
    resolution: RESOLUTION_LABELS[format.resolution],
    fps: format.fps,
    bitrate: formatBitrate(format.bitrateBps),
  });
}
