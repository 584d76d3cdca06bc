import {DEVICE_ORIENTATIONS, planTake} from '../../test/planning';
import {PORTRAIT_SAFE_ZONE} from './geometry';

const roundFactors = plan =>
  plan.clips.map(({scaleFactor}) => Number(scaleFactor.toFixed(2)));

test.each([
  ['portrait', [0.5, 0.89]],
  ['portraitUpsideDown', [0.5, 0.89]],
  ['landscapeLeft', [0.89, 0.5]],
  ['landscapeRight', [0.89, 0.5]],
])(
  'held %s, a 3840x2160 stream scales to 1080p by %o',
  (deviceOrientation, expectedFactors) => {
    expect(roundFactors(planTake({deviceOrientation}).plan)).toEqual(
      expectedFactors,
    );
  },
);

test('one 4K clip is upscaled from a 16:9 stream', () => {
  expect(roundFactors(planTake({resolution: '4k'}).plan)).toEqual([1, 1.78]);
});

test.each(DEVICE_ORIENTATIONS)(
  'held %s, the outputs are upright',
  deviceOrientation => {
    expect(
      planTake({deviceOrientation}).plan.clips.map(clip => clip.outputSize),
    ).toEqual([
      {width: 1080, height: 1920},
      {width: 1920, height: 1080},
    ]);
  },
);

test('crops follow the delivered size, not the format size', () => {
  const {plan} = planTake({streamSizes: [{width: 2160, height: 2160}]});
  expect(plan.clips[0].crop).toEqual({
    x: 0.21875,
    y: 0,
    width: 0.5625,
    height: 1,
  });
});

const FAR_EDGE = 1 - (9 / 16) ** 2;

test.each([
  ['back', 'portrait', 1, {x: 0, y: 0}],
  ['back', 'portraitUpsideDown', 1, {x: 0, y: FAR_EDGE}],
  ['back', 'landscapeLeft', 0, {x: 0, y: 0}],
  ['back', 'landscapeRight', 0, {x: FAR_EDGE, y: 0}],
  ['front', 'portrait', 1, {x: 0, y: 0}],
  ['front', 'landscapeLeft', 0, {x: FAR_EDGE, y: 0}],
  ['front', 'landscapeRight', 0, {x: 0, y: 0}],
])(
  '%s camera held %s: a crop at the top of the screen moves clip %i to %o',
  (lastCamera, deviceOrientation, clipIndex, {x, y}) => {
    const {crop} = planTake({lastCamera, deviceOrientation, cropOffset: 0}).plan
      .clips[clipIndex];
    expect(crop).toMatchObject({x: expect.closeTo(x), y: expect.closeTo(y)});
  },
);

test('the crop offset does not move the crops of a dual mode', () => {
  expect(planTake({lastMode: 'dualRear', cropOffset: 0}).plan).toEqual(
    planTake({lastMode: 'dualRear'}).plan,
  );
});

test('Single is never watermarked', () => {
  expect(
    planTake({isPro: false}).plan.clips.map(clip => clip.watermark),
  ).toEqual([null, null]);
});

test('the portrait watermark is inside the safe zone', () => {
  const {x, y, width, height} = planTake({isPro: false, lastMode: 'dualRear'})
    .plan.clips[0].watermark;
  expect(x + width).toBeLessThan(
    PORTRAIT_SAFE_ZONE.x + PORTRAIT_SAFE_ZONE.width,
  );
  expect(y + height).toBeLessThan(
    PORTRAIT_SAFE_ZONE.y + PORTRAIT_SAFE_ZONE.height,
  );
});

test('the encoder fallbacks lower the resolution, then change the codec', () => {
  const formats = planTake({resolution: '4k'}).plans.map(
    ({effectiveFormat}) => effectiveFormat,
  );
  expect(formats).toMatchObject([
    {
      resolution: '4k',
      codec: 'hevc',
      bitrateBps: 64_000_000,
      downgradeReason: null,
    },
    {
      resolution: '1080p',
      codec: 'hevc',
      bitrateBps: 16_000_000,
      downgradeReason: 'resolution/encoder',
    },
    {resolution: '1080p', codec: 'h264'},
  ]);
});

test('a log take never falls back to H.264', () => {
  const {plans} = planTake({fixture: 'iphonePro', logEnabled: true});
  expect(plans.map(plan => plan.effectiveFormat.codec)).toEqual(['hevc']);
});

test('a baked take is not log', () => {
  const {plan} = planTake({
    fixture: 'iphonePro',
    logEnabled: true,
    shouldBakeLut: true,
  });
  expect(plan).toMatchObject({shouldBakeLut: true, isLog: false});
});
