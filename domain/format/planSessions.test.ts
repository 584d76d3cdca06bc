import {createPlannerInput, planTake} from '../../test/planning';
import {findLogUnavailableReason} from './logAvailability';
import {planSessions} from './planSessions';

const getSizes = ({streams}) =>
  streams.map(({format}) => `${format.width}x${format.height}`).join(' + ');
const getLenses = ({streams}) => streams.map(({camera}) => camera.lens);

describe('format selection on an iPhone 13 mini', () => {
  test.each([
    ['1080p', 30, true, '3840x2160'],
    ['1080p', 60, false, '3840x2160'],
    ['1080p', 30, false, '2592x1944'],
    ['4k', 30, false, '4032x3024'],
    ['4k', 30, true, '3840x2160'],
    ['4k', 60, true, '3840x2160'],
  ])(
    'Single at %s%i with stabilization %s captures %s',
    (resolution, fps, stabilization, expectedSize) => {
      expect(
        getSizes(planTake({resolution, fps, stabilization}).candidate),
      ).toBe(expectedSize);
    },
  );

  test('Dual Rear lists cheaper formats after the best ones', () => {
    expect(
      planSessions(createPlannerInput({lastMode: 'dualRear'}))
        .slice(0, 3)
        .map(getSizes),
    ).toEqual([
      '1920x1080 + 3840x2160',
      '1920x1080 + 1920x1440',
      '1920x1080 + 1920x1080',
    ]);
  });
});

describe('format selection on an Android size list', () => {
  function planWithFormats(sizes, frameRates, settings) {
    const input = createPlannerInput({fixture: 'androidFlagship', ...settings});
    const formats = sizes.map(size => {
      const [width, height] = size.split('x').map(Number);
      return {
        ...input.hardware.cameras[0].formats[0],
        id: size,
        width,
        height,
        frameRates,
      };
    });
    const cameras = input.hardware.cameras.map(camera => ({
      ...camera,
      formats,
    }));
    return planSessions({...input, hardware: {...input.hardware, cameras}});
  }

  test('the last 1080p attempt is 1920x1080 and not a letterboxed size', () => {
    const sizes = [
      '4000x3000',
      '3840x2160',
      '2560x1440',
      '2400x1080',
      '1920x1440',
      '1920x1080',
      '1920x824',
      '1280x720',
    ];
    const candidates = planWithFormats(sizes, [30], {lastMode: 'dualRear'});
    expect(getSizes(candidates.at(-1))).toBe('1920x1080 + 1920x1080');
  });

  test('a letterboxed size does not count as 4K', () => {
    const [candidate] = planWithFormats(['4000x1800', '1920x1080'], [30], {
      resolution: '4k',
    });
    expect(candidate.downgradeReasons).toEqual(['resolution/hardware']);
  });

  test('a camera without 1080p uses the size that upscales least', () => {
    const [candidate] = planWithFormats(
      ['1280x720', '1600x720', '1440x1080'],
      [30],
    );
    expect(getSizes(candidate)).toBe('1440x1080');
  });

  test('a camera without 30 fps falls back to 24', () => {
    const [candidate] = planWithFormats(['1920x1080'], [24]);
    expect(candidate).toMatchObject({
      fps: 24,
      downgradeReasons: ['fps/hardware'],
    });
  });
});

describe('cameras', () => {
  test.each([
    [{lastMode: 'single', lastCamera: 'front'}, ['front']],
    [{lastMode: 'dualRear'}, ['wide', 'ultrawide']],
    [{lastMode: 'frontBack'}, ['front', 'wide']],
    [{lastMode: 'frontBack', isFrontBackSwapped: true}, ['wide', 'front']],
  ])('%o opens %o', (settings, expectedLenses) => {
    expect(getLenses(planTake(settings).candidate)).toEqual(expectedLenses);
  });

  test('a set that requires equal sizes gets equal sizes', () => {
    const {candidate} = planTake({
      fixture: 'androidFlagship',
      lastMode: 'dualRear',
    });
    expect(getSizes(candidate)).toBe('1920x1440 + 1920x1440');
  });

  test('a device without cameras has no candidate', () => {
    const input = createPlannerInput();
    expect(
      planSessions({...input, hardware: {...input.hardware, cameras: []}}),
    ).toEqual([]);
  });
});

describe('downgrades', () => {
  test('resolution is given up before fps, and fps before stabilization', () => {
    const targets = planSessions(
      createPlannerInput({resolution: '4k', fps: 60}),
    ).map(
      ({resolution, fps, config}) =>
        `${resolution} ${fps} ${config.isStabilizationEnabled}`,
    );
    expect([...new Set(targets)].slice(0, 5)).toEqual([
      '4k 60 true',
      '1080p 60 true',
      '4k 30 true',
      '1080p 30 true',
      '4k 60 false',
    ]);
  });

  test.each([
    [
      {lastMode: 'dualRear', resolution: '4k', fps: 60},
      ['resolution/dualHardware'],
    ],
    [
      {lastMode: 'dualRear', resolution: '4k', thermalState: 'serious'},
      ['resolution/thermal'],
    ],
    [{lastMode: 'single', resolution: '4k', thermalState: 'serious'}, []],
    [
      {isPro: false, resolution: '4k', bitratePreset: 'max'},
      ['resolution/tier', 'bitratePreset/tier'],
    ],
    [
      {isPro: false, lastMode: 'frontBack', isTimelapse: true},
      ['timelapse/tier'],
    ],
    [{isPro: false, isTimelapse: true, fps: 60}, []],
    [{fixture: 'androidBasic', lastMode: 'dualRear'}, ['mode/hardware']],
    [{fixture: 'androidBasic', fps: 24}, ['fps/hardware']],
    [
      {fixture: 'androidBasic', lastCamera: 'front'},
      ['stabilization/hardware'],
    ],
    [{fixture: 'androidBasic', bitratePreset: 'max'}, ['bitrate/encoder']],
  ])('%o gives %o', (options, expectedReasons) => {
    expect(planTake(options).plan.downgradeReasons).toEqual(expectedReasons);
  });
});

describe('log', () => {
  test.each([
    [{fixture: 'iphonePro'}, null],
    [{fixture: 'iphonePro', isPro: false}, 'log/tier'],
    [{fixture: 'iphonePro', fps: 60}, 'log/format'],
    [{fixture: 'iphonePro', lastCamera: 'front'}, 'log/camera'],
    [{fixture: 'iphone13Mini', isPro: false}, 'log/device'],
    [{fixture: 'iphone13Mini', isPro: false, lastMode: 'dualRear'}, 'log/mode'],
  ])('with %o the reason is %s', (options, expectedReason) => {
    expect(findLogUnavailableReason(createPlannerInput(options), [])).toBe(
      expectedReason,
    );
  });

  test('a format that supports log is not opened in log unless log is on', () => {
    expect(
      planTake({fixture: 'androidFlagship'}).candidate.config.logProfile,
    ).toBeNull();
  });
});
