import thumbnail from '../../assets/lutThumbnail.json';
import {clamp} from '../math';
import {convertBt709ToLinear, type Pixels} from './colorConversion';

// The thumbnail is an indexed PNG, so a look is applied by replacing its 256 colours.
const PNG_BYTES = atob(thumbnail.base64Png);
/** After the signature, the IHDR chunk and the length of the PLTE chunk. */
const CHUNK_TYPE_OFFSET = 37;
const PALETTE_OFFSET = CHUNK_TYPE_OFFSET + 4;
const CHECKSUM_OFFSET = PALETTE_OFFSET + 256 * 3;
const NEXT_CHUNK_OFFSET = CHECKSUM_OFFSET + 4;

/* eslint-disable no-bitwise -- CRC-32 is defined in bit operations. */
/** Takes and returns binary strings, as `atob` does. */
function computeCrc32(bytes: string): string {
  let crc = -1;
  for (let index = 0; index < bytes.length; index++) {
    crc ^= bytes.charCodeAt(index);
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    }
  }
  return String.fromCharCode(
    ...[24, 16, 8, 0].map(shift => (~crc >>> shift) & 0xff),
  );
}
/* eslint-enable no-bitwise */

/** Returns the sample scene's palette in base64, after `transform` has mapped it from scene-linear BT.2020 to signals. */
export function createThumbnailPalette(
  transform: (linearPixels: Pixels) => Pixels,
): string {
  const scenePixels = Array.from(
    PNG_BYTES.slice(PALETTE_OFFSET, CHECKSUM_OFFSET),
    byte => byte.charCodeAt(0) / 255,
  );
  const signals = transform(convertBt709ToLinear(scenePixels));
  return btoa(
    String.fromCharCode(
      ...signals.map(signal => Math.round(clamp(signal, 0, 1) * 255)),
    ),
  );
}

export const THUMBNAIL_PALETTE_PATTERN = /^[A-Za-z0-9+/]{1024}$/;

export function createThumbnailUri(palette: string): string {
  const chunk = `PLTE${atob(palette)}`;
  const png =
    PNG_BYTES.slice(0, CHUNK_TYPE_OFFSET) +
    chunk +
    computeCrc32(chunk) +
    PNG_BYTES.slice(NEXT_CHUNK_OFFSET);
  return `data:image/png;base64,${btoa(png)}`;
}
