/** Writes assets/lutThumbnail.json from assets/scene.jpg. Needs ffmpeg. Run: npx tsx scripts/generateLutThumbnail.ts */
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';

const SIGNATURE_LENGTH = 8;
/** The length, type and checksum around a chunk's data. */
const CHUNK_OVERHEAD = 12;
const REQUIRED_CHUNK_TYPES = ['IHDR', 'PLTE', 'IDAT', 'IEND'];
const FILTER_GRAPH = [
  'crop=560:560:180:290,scale=168:168:flags=area,format=rgb24,split[source][copy]',
  '[copy]palettegen=reserve_transparent=0[palette]',
  '[source][palette]paletteuse=dither=none',
].join(';');

function removeOptionalChunks(png: Buffer): Buffer {
  const parts = [png.subarray(0, SIGNATURE_LENGTH)];
  for (let offset = SIGNATURE_LENGTH; offset < png.length;) {
    const chunkLength = png.readUInt32BE(offset) + CHUNK_OVERHEAD;
    const chunk = png.subarray(offset, offset + chunkLength);
    if (REQUIRED_CHUNK_TYPES.includes(chunk.toString('latin1', 4, 8))) {
      parts.push(chunk);
    }
    offset += chunkLength;
  }
  return Buffer.concat(parts);
}

const indexedPng = execFileSync('ffmpeg', [
  ...['-v', 'error', '-i', 'assets/scene.jpg'],
  ...['-filter_complex', FILTER_GRAPH, '-c:v', 'png', '-f', 'image2pipe', '-'],
]);
const base64Png = removeOptionalChunks(indexedPng).toString('base64');
writeFileSync(
  'assets/lutThumbnail.json',
  `${JSON.stringify({base64Png}, null, 2)}\n`,
);
