import type {ClipPaths, FinalizedClip, MovieInfo} from 'bothways-recorder';
import {
  BlobSource,
  BufferTarget,
  CanvasSink,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  type EncodedPacket,
  type InputTrack,
} from 'mediabunny';
import {CodedError} from '../../../domain/errors';
import type {BrowserFileSystem} from '../createBrowserFileSystem';

const MAX_TRIM_SEC = 2;
const THUMBNAIL_LONG_SIDE = 720;

function openInput(file: Blob | undefined): Input {
  const source = new BlobSource(file ?? new Blob());
  return new Input({formats: [MP4, QTFF], source});
}

/** Resolves with null if the file has no readable frame. */
async function readVideoEndSec(input: Input): Promise<number | null> {
  try {
    const track = await input.getPrimaryVideoTrack();
    return (await track?.computeDuration()) || null;
  } catch {
    return null;
  }
}

async function* readPackets(
  track: InputTrack,
  endSec: number,
): AsyncGenerator<EncodedPacket> {
  for await (const packet of new EncodedPacketSink(track).packets()) {
    if (packet.timestamp >= endSec - 0.001) {
      return;
    }
    yield packet;
  }
}

async function remuxClip(
  input: Input,
  isMov: boolean,
  endSec: number,
): Promise<Blob> {
  const videoTrack = (await input.getPrimaryVideoTrack())!;
  const audioTrack = await input.getPrimaryAudioTrack();
  const video = new EncodedVideoPacketSource('avc');
  const audio = new EncodedAudioPacketSource('aac');
  const output = new Output({
    format: isMov ? new MovOutputFormat() : new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  output.addVideoTrack(video);
  if (audioTrack) {
    output.addAudioTrack(audio);
  }
  await output.start();
  const videoConfig = (await videoTrack.getDecoderConfig())!;
  for await (const packet of readPackets(videoTrack, endSec)) {
    await video.add(packet, {decoderConfig: videoConfig});
  }
  if (audioTrack) {
    const audioConfig = (await audioTrack.getDecoderConfig())!;
    for await (const packet of readPackets(audioTrack, endSec)) {
      await audio.add(packet, {decoderConfig: audioConfig});
    }
  }
  await output.finalize();
  return new Blob([output.target.buffer!], {type: output.format.mimeType});
}

async function measureMovie(path: string, file: Blob): Promise<MovieInfo> {
  const track = (await openInput(file).getPrimaryVideoTrack())!;
  return {
    path,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    sizeBytes: file.size,
    durationMs: (await track.computeDuration()) * 1000,
    frameCount: (await track.computePacketStats()).packetCount,
    codec: 'h264',
  };
}

export async function finalizeTake(
  clips: ClipPaths[],
  fileSystem: BrowserFileSystem,
): Promise<FinalizedClip[]> {
  const inputs = clips.map(({inputPath, outputPath}) =>
    openInput(fileSystem.getFile(inputPath) ?? fileSystem.getFile(outputPath)),
  );
  const endsSec = await Promise.all(inputs.map(readVideoEndSec));
  const commonEndSec = Math.min(...endsSec.map(endSec => endSec ?? Infinity));

  return Promise.all(
    clips.map(async ({inputPath, outputPath}, index) => {
      const endSec = endsSec[index];
      if (!endSec) {
        const message = `inputPath ${inputPath} has no readable frame`;
        return {movie: null, error: {code: 'clip/unreadable', message}};
      }
      if (fileSystem.getFile(inputPath)) {
        const file = await remuxClip(
          inputs[index]!,
          outputPath.endsWith('.mov'),
          endSec - commonEndSec <= MAX_TRIM_SEC ? commonEndSec : endSec,
        );
        await fileSystem.writeFile(outputPath, file);
        await fileSystem.remove(inputPath);
      }
      const file = fileSystem.getFile(outputPath)!;
      return {movie: await measureMovie(outputPath, file), error: null};
    }),
  );
}

export async function createThumbnail(
  clipPath: string,
  outputPath: string,
  fileSystem: BrowserFileSystem,
): Promise<void> {
  const input = openInput(fileSystem.getFile(clipPath));
  if (!(await readVideoEndSec(input))) {
    throw new CodedError(
      'clip/unreadable',
      `clipPath ${clipPath} has no frame`,
    );
  }
  const track = (await input.getPrimaryVideoTrack())!;
  const isPortrait =
    (await track.getDisplayHeight()) > (await track.getDisplayWidth());
  const sink = new CanvasSink(track, {
    [isPortrait ? 'height' : 'width']: THUMBNAIL_LONG_SIDE,
  });
  const canvas = (await sink.getCanvas(0))!.canvas as HTMLCanvasElement;
  const jpeg = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', 0.85),
  );
  await fileSystem.writeFile(outputPath, jpeg!);
}
