import type {
  CameraFormat,
  CameraInfo,
  ConcurrentCameraSet,
  EncoderInfo,
  HardwareInfo,
  Lens,
} from 'bothways-recorder';

const UHD_PIXELS = 3840 * 2160;

function createFormat(
  width: number,
  height: number,
  maxFps: number,
  overrides: Partial<CameraFormat> = {},
): CameraFormat {
  return {
    id: `${width}x${height}@${maxFps}${overrides.logProfile ? '-log' : ''}`,
    width,
    height,
    frameRates: [24, 30, 60].filter(fps => fps <= maxFps),
    supportsStabilization: true,
    supportsMultiCamera: true,
    logProfile: null,
    ...overrides,
  };
}

function createCamera(
  lens: Lens,
  formats: CameraFormat[],
  overrides: Partial<CameraInfo> = {},
): CameraInfo {
  return {
    id: lens,
    lens,
    hasTorch: lens === 'wide',
    zoomRange: {min: 1, max: 10},
    isoRange: {min: 32, max: 3200},
    exposureBiasRange: {min: -8, max: 8},
    supportsManualFocus: lens === 'wide',
    formats,
    ...overrides,
  };
}

function createEncoder(overrides: Partial<EncoderInfo>): EncoderInfo {
  return {
    codec: 'h264',
    maxBitrateBps: 400_000_000,
    maxFramePixels: UHD_PIXELS,
    maxPixelsPerSecond: UHD_PIXELS * 120,
    supportsTenBit: false,
    ...overrides,
  };
}

function createSet(
  cameraIds: Lens[],
  overrides: Partial<ConcurrentCameraSet> = {},
): ConcurrentCameraSet {
  return {
    cameraIds,
    hasPerStreamControls: true,
    requiresEqualSizes: false,
    maxStreamPixels: null,
    ...overrides,
  };
}

const singleOnly = {supportsMultiCamera: false};
const photoFormat = {supportsStabilization: false, supportsMultiCamera: false};
const bothPairs = [
  createSet(['wide', 'ultrawide']),
  createSet(['wide', 'front']),
];

/** The back camera of an iPhone 13 mini. The other iPhone cameras here reuse the list. */
const iphoneFormats = [
  createFormat(1920, 1080, 60),
  createFormat(1920, 1440, 60),
  createFormat(2592, 1944, 30, photoFormat),
  createFormat(3264, 2448, 30, photoFormat),
  createFormat(3840, 2160, 30),
  createFormat(3840, 2160, 60, singleOnly),
  createFormat(4032, 3024, 30, photoFormat),
];

const iphone13Mini: HardwareInfo = {
  cameras: [
    createCamera('wide', iphoneFormats),
    createCamera('ultrawide', iphoneFormats),
    createCamera('front', iphoneFormats),
  ],
  concurrentCameraSets: bothPairs,
  encoders: [
    createEncoder({codec: 'hevc', supportsTenBit: true}),
    createEncoder({}),
  ],
  thermalState: 'nominal',
};

const iphonePro: HardwareInfo = {
  ...iphone13Mini,
  cameras: [
    createCamera('wide', [
      ...iphoneFormats,
      createFormat(3840, 2160, 30, {...singleOnly, logProfile: 'appleLog'}),
    ]),
    ...iphone13Mini.cameras.slice(1),
  ],
};

const androidFormats = [
  createFormat(1280, 720, 60),
  createFormat(1920, 1080, 60, {logProfile: 'hlg'}),
  createFormat(1920, 1440, 30),
  createFormat(3840, 2160, 30, {logProfile: 'hlg'}),
];

const androidFlagship: HardwareInfo = {
  cameras: [
    createCamera('wide', androidFormats),
    createCamera('ultrawide', androidFormats.slice(0, 3)),
    createCamera('front', androidFormats),
  ],
  concurrentCameraSets: [
    createSet(['wide', 'ultrawide'], {
      hasPerStreamControls: false,
      requiresEqualSizes: true,
    }),
    createSet(['wide', 'front'], {maxStreamPixels: 1920 * 1440}),
  ],
  encoders: [
    createEncoder({
      codec: 'hevc',
      supportsTenBit: true,
      maxBitrateBps: 100_000_000,
      maxPixelsPerSecond: UHD_PIXELS * 60,
    }),
    createEncoder({}),
  ],
  thermalState: 'nominal',
};

const androidBasicFormats = [
  createFormat(1280, 720, 30, {...singleOnly, frameRates: [30]}),
  createFormat(1920, 1080, 30, {...singleOnly, frameRates: [30]}),
];
const automaticOnly = {
  isoRange: null,
  supportsManualFocus: false,
  zoomRange: {min: 1, max: 4},
};

const androidBasic: HardwareInfo = {
  cameras: [
    createCamera('wide', androidBasicFormats, automaticOnly),
    createCamera(
      'front',
      androidBasicFormats.map(format => ({
        ...format,
        supportsStabilization: false,
      })),
      automaticOnly,
    ),
  ],
  concurrentCameraSets: [],
  encoders: [
    createEncoder({
      maxBitrateBps: 20_000_000,
      maxFramePixels: 1920 * 1088,
      maxPixelsPerSecond: 1920 * 1088 * 60,
    }),
  ],
  thermalState: 'nominal',
};

const browserFormats = [
  createFormat(2560, 1920, 60),
  createFormat(3840, 2880, 60),
];

const browser: HardwareInfo = {
  cameras: [
    createCamera('wide', browserFormats),
    createCamera('ultrawide', browserFormats),
    createCamera('front', browserFormats),
  ],
  concurrentCameraSets: bothPairs,
  encoders: [createEncoder({})],
  thermalState: 'nominal',
};

export const hardwareFixtures = {
  browser,
  iphonePro,
  iphone13Mini,
  androidFlagship,
  androidBasic,
};

export type HardwareFixtureName = keyof typeof hardwareFixtures;
