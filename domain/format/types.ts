import type {
  CameraFormat,
  CameraInfo,
  Codec,
  Container,
  DeviceOrientation,
  EncoderInfo,
  Rect,
  SessionConfig,
  Size,
} from 'bothways-recorder';

export const RESOLUTIONS = ['1080p', '4k'] as const;
export const FRAME_RATES = [24, 30, 60] as const;
export const BITRATE_PRESETS = [
  'dataSaver',
  'standard',
  'high',
  'max',
] as const;
export const CONTAINERS = ['mov', 'mp4'] as const;
export const CAPTURE_MODES = ['single', 'dualRear', 'frontBack'] as const;
export const CLIP_ORIENTATIONS = ['portrait', 'landscape'] as const;

export type Resolution = (typeof RESOLUTIONS)[number];
export type FrameRate = (typeof FRAME_RATES)[number];
export type BitratePreset = (typeof BITRATE_PRESETS)[number];
export type CaptureMode = (typeof CAPTURE_MODES)[number];
export type ClipOrientation = (typeof CLIP_ORIENTATIONS)[number];
export type ClipCamera = 'front' | 'back' | 'wide' | 'ultrawide';

/** The stored settings that decide what is recorded. */
export type FormatSettings = {
  resolution: Resolution;
  fps: FrameRate;
  bitratePreset: BitratePreset;
  container: Container;
  stabilization: boolean;
  logEnabled: boolean;
  timelapseIntervalSec: number;
  lastMode: CaptureMode;
  lastCamera: 'front' | 'back';
  /** In Front + Back, gives the portrait clip to the back camera. */
  isFrontBackSwapped: boolean;
};

export type FormatRequest = FormatSettings & {isTimelapse: boolean};

/** A difference from the request, as `field/cause`. */
export type DowngradeReason =
  | 'mode/hardware'
  | 'camera/hardware'
  | 'resolution/tier'
  | 'resolution/thermal'
  | 'resolution/hardware'
  | 'resolution/dualHardware'
  | 'resolution/encoder'
  | 'fps/hardware'
  | 'stabilization/hardware'
  | 'bitratePreset/tier'
  | 'bitrate/encoder'
  | 'codec/encoder'
  | 'timelapse/tier'
  | LogUnavailableReason;

export type LogUnavailableReason =
  'log/mode' | 'log/device' | 'log/camera' | 'log/format' | 'log/tier';

export type EffectiveFormat = {
  resolution: Resolution;
  fps: FrameRate;
  bitratePreset: BitratePreset;
  /** Per clip. */
  bitrateBps: number;
  container: Container;
  codec: Codec;
  /** The first of the plan's `downgradeReasons`. */
  downgradeReason: DowngradeReason | null;
};

export type StreamPlan = {camera: CameraInfo; format: CameraFormat};

/** One way to open the cameras, with the output that it is meant for. */
export type SessionCandidate = {
  config: SessionConfig;
  /** In a dual mode the portrait stream is first. */
  streams: StreamPlan[];
  hasPerStreamControls: boolean;
  mode: CaptureMode;
  resolution: Resolution;
  fps: FrameRate;
  bitratePreset: BitratePreset;
  container: Container;
  encoder: EncoderInfo;
  timelapseIntervalSec: number | null;
  isWatermarked: boolean;
  downgradeReasons: DowngradeReason[];
};

export type ClipPlan = {
  orientation: ClipOrientation;
  camera: ClipCamera;
  streamIndex: number;
  /** The size of the stream as `CameraPreview` displays it. */
  streamSize: Size;
  /** The recorded area, relative to `CameraPreview`. */
  previewCrop: Rect;
  /** The recorded area, relative to the upright, unmirrored frame. */
  crop: Rect;
  outputSize: Size;
  watermark: Rect | null;
  /** Output pixels per source pixel along one axis; above 1 is an upscale. */
  scaleFactor: number;
};

/** Everything that is fixed for one take. The portrait clip is first. */
export type RecordingPlan = {
  mode: CaptureMode;
  effectiveFormat: EffectiveFormat;
  downgradeReasons: DowngradeReason[];
  clips: [ClipPlan, ClipPlan];
  deviceOrientation: DeviceOrientation;
  timelapseIntervalSec: number | null;
  isWatermarked: boolean;
  shouldBakeLut: boolean;
  /** Whether the files hold log footage, which a baked LUT rules out. */
  isLog: boolean;
};
