import fc from 'fast-check';
import {hardwareFixtures} from '../../dev/hardwareFixtures';
import {DEVICE_ORIENTATIONS, planTake} from '../../test/planning';
import {getBitrateBps} from './bitrate';
import {isSideways, transposeSize} from './geometry';
import {planSessions} from './planSessions';
import {
  BITRATE_PRESETS,
  CAPTURE_MODES,
  CONTAINERS,
  FRAME_RATES,
  RESOLUTIONS,
} from './types';

const plannedTakes = fc
  .record({
    fixture: fc.constantFrom(...Object.keys(hardwareFixtures)),
    isPro: fc.boolean(),
    thermalState: fc.constantFrom('nominal', 'fair', 'serious', 'critical'),
    resolution: fc.constantFrom(...RESOLUTIONS),
    fps: fc.constantFrom(...FRAME_RATES),
    bitratePreset: fc.constantFrom(...BITRATE_PRESETS),
    container: fc.constantFrom(...CONTAINERS),
    lastMode: fc.constantFrom(...CAPTURE_MODES),
    lastCamera: fc.constantFrom('front', 'back'),
    isFrontBackSwapped: fc.boolean(),
    stabilization: fc.boolean(),
    logEnabled: fc.boolean(),
    isTimelapse: fc.boolean(),
    shouldBakeLut: fc.boolean(),
    deviceOrientation: fc.constantFrom(...DEVICE_ORIENTATIONS),
    cropOffset: fc.double({min: 0, max: 1, noNaN: true}),
  })
  .map(planTake);

function assertProperty(check, takes = plannedTakes) {
  fc.assert(fc.property(takes, check), {seed: 1, numRuns: 500});
}

test('every candidate uses a format that the hardware lists, within its abilities', () => {
  assertProperty(({input}) => {
    const candidates = planSessions(input);
    expect(candidates.length).toBeGreaterThan(0);
    for (const {config} of candidates) {
      for (const {cameraId, formatId} of config.streams) {
        const camera = input.hardware.cameras.find(({id}) => id === cameraId);
        const format = camera.formats.find(({id}) => id === formatId);
        expect(format.frameRates).toContain(config.fps);
        expect(
          format.supportsStabilization || !config.isStabilizationEnabled,
        ).toBe(true);
        expect(format.supportsMultiCamera || config.streams.length === 1).toBe(
          true,
        );
        expect([null, format.logProfile]).toContain(config.logProfile);
      }
    }
  });
});

test('every crop is inside its stream', () => {
  assertProperty(({plan}) => {
    for (const {crop} of plan.clips) {
      expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
      expect(
        Math.max(crop.x + crop.width, crop.y + crop.height),
      ).toBeLessThanOrEqual(1);
    }
  });
});

test('every crop has the aspect ratio of its output', () => {
  assertProperty(({plan}) => {
    for (const {crop, streamSize, outputSize} of plan.clips) {
      const frame = isSideways(plan.deviceOrientation)
        ? transposeSize(streamSize)
        : streamSize;
      const aspectRatio =
        (crop.width * frame.width) / (crop.height * frame.height);
      expect(aspectRatio).toBeCloseTo(outputSize.width / outputSize.height, 10);
    }
  });
});

test('a free user gets no Pro feature', () => {
  assertProperty(
    ({plans, candidate}) => {
      const isDual = candidate.mode !== 'single';
      expect(candidate.config.logProfile).toBeNull();
      for (const plan of plans) {
        expect(plan.effectiveFormat.resolution).toBe('1080p');
        expect(['dataSaver', 'standard']).toContain(
          plan.effectiveFormat.bitratePreset,
        );
        expect(plan.shouldBakeLut).toBe(false);
        expect(isDual && plan.timelapseIntervalSec !== null).toBe(false);
        expect(plan.clips.map(clip => clip.watermark !== null)).toEqual([
          isDual,
          isDual,
        ]);
      }
    },
    plannedTakes.filter(({input}) => !input.isPro),
  );
});

test('the reasons name exactly the fields that differ from the request', () => {
  assertProperty(({input: {request}, candidate, plans}) => {
    for (const plan of plans) {
      const format = plan.effectiveFormat;
      const isDifferentByField = {
        mode: plan.mode !== request.lastMode,
        camera:
          plan.mode === 'single' && plan.clips[0].camera !== request.lastCamera,
        resolution: format.resolution !== request.resolution,
        fps: format.fps !== request.fps,
        stabilization:
          candidate.config.isStabilizationEnabled !== request.stabilization,
        bitratePreset: format.bitratePreset !== request.bitratePreset,
        bitrate:
          format.bitrateBps !==
          getBitrateBps(format.resolution, format.fps, format.bitratePreset),
        codec: format.codec !== candidate.encoder.codec,
        container: format.container !== request.container,
        timelapse: (plan.timelapseIntervalSec !== null) !== request.isTimelapse,
        log: (candidate.config.logProfile !== null) !== request.logEnabled,
      };
      const differentFields = Object.keys(isDifferentByField).filter(
        field => isDifferentByField[field],
      );
      expect(
        plan.downgradeReasons.map(reason => reason.split('/')[0]).sort(),
      ).toEqual(differentFields.sort());
    }
  });
});
