import type {Codec, Size} from 'bothways-recorder';
import type {Resolution} from '../domain/format/types';

export const RESOLUTION_LABELS: Record<Resolution, string> = {
  '1080p': '1080p',
  '4k': '4K',
};
export const CODEC_LABELS: Record<Codec, string> = {
  hevc: 'HEVC',
  h264: 'H.264',
};

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `1:07`, or `1:02:07` from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** One decimal below 10 and none from 10. */
function roundForDisplay(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** In decimal units, as the system's storage settings show them. */
export function formatBytes(byteCount: number): string {
  const minMegabytes = byteCount > 0 ? 0.1 : 0;
  const megabytes = Math.max(roundForDisplay(byteCount / 1e6), minMegabytes);
  return megabytes < 1000
    ? `${megabytes} MB`
    : `${roundForDisplay(byteCount / 1e9)} GB`;
}

/** The space does not break, so that a wrapped line keeps the unit with its number. */
export function formatBitrate(bitrateBps: number): string {
  return `${Math.round(bitrateBps / 1e5) / 10}\u00a0Mbps`;
}

export function formatSize({width, height}: Size): string {
  return `${width}×${height}`;
}

export function joinDetails(...details: string[]): string {
  return details.join(' · ');
}
