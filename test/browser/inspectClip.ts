import {
  COUNTER_BRIGHTNESS_LIMIT,
  decodeCounter,
  DIGIT_POINTS,
} from './counterVideo';

const MEDIABUNNY_PATH = 'node_modules/mediabunny/dist/bundles/mediabunny.cjs';

/** Runs in the page, because Node has no decoder. */
async function decodeClip({digitPoints, brightnessLimit}) {
  const {ALL_FORMATS, AudioBufferSink, BlobSource, CanvasSink, Input} =
    window.Mediabunny;
  const source = new BlobSource(await (await fetch('/clip')).blob());
  const input = new Input({formats: ALL_FORMATS, source});
  const video = await input.getPrimaryVideoTrack();
  const audio = await input.getPrimaryAudioTrack();
  const width = await video.getDisplayWidth();
  const height = await video.getDisplayHeight();

  const frames = [];
  const sink = new CanvasSink(video, {width: width / 2});
  for await (const {canvas, timestamp} of sink.canvases()) {
    const {data} = canvas
      .getContext('2d')
      .getImageData(0, 0, canvas.width, canvas.height);
    let brightPixelCount = 0;
    for (let index = 0; index < data.length; index += 4) {
      brightPixelCount += Number(data[index] >= brightnessLimit);
    }
    const greyLevels = digitPoints.map(
      ([x, y]) =>
        data[
          4 *
            (Math.floor(y * canvas.height) * canvas.width +
              Math.floor(x * canvas.width))
        ],
    );
    frames.push({timestampSec: timestamp, greyLevels, brightPixelCount});
  }

  let audioPeak = 0;
  for await (const {buffer} of new AudioBufferSink(audio).buffers()) {
    audioPeak = Math.max(audioPeak, ...buffer.getChannelData(0));
  }
  return {
    size: `${width}x${height}`,
    durationSec: await video.computeDuration(),
    audioDurationSec: await audio.computeDuration(),
    audioPeak,
    frames,
  };
}

/** Decodes every frame and audio sample of the file at `path`. */
export async function inspectClip(context, path) {
  const page = await context.newPage();
  // WebCodecs needs a secure origin, which a blank page lacks.
  await page.route('/', route => route.fulfill({contentType: 'text/html'}));
  await page.route('/clip', route => route.fulfill({path}));
  await page.goto('/');
  await page.addScriptTag({path: MEDIABUNNY_PATH});
  const clip = await page.evaluate(decodeClip, {
    digitPoints: DIGIT_POINTS,
    brightnessLimit: COUNTER_BRIGHTNESS_LIMIT,
  });
  await page.close();
  const frames = clip.frames.map(({greyLevels, ...frame}) => ({
    ...frame,
    counter: decodeCounter(greyLevels),
  }));
  return {...clip, frames};
}
