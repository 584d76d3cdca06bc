import type {EncoderInfo, SessionConfig} from 'bothways-recorder';
import {getLockedFeature} from '../entitlement/tierRules';
import {findCamerasWithFallback, type CameraSelection} from './cameraSelection';
import {canEncodeBothClips, findPreferredEncoder} from './deviceCapabilities';
import {rankStreamFormats, type CaptureTarget} from './formatRanking';
import {restrictRequest, type PlannerInput} from './restrictRequest';
import type {
  CaptureMode,
  DowngradeReason,
  FormatRequest,
  FrameRate,
  SessionCandidate,
  StreamPlan,
} from './types';

function listWithFallback<const Value>(
  requested: Value,
  fallback: Value,
): Value[] {
  return requested === fallback ? [requested] : [requested, fallback];
}

/** The fastest fixed rate of some Android front cameras is 24 fps. */
function getFallbackFps({cameras}: CameraSelection): FrameRate {
  const supports30Fps = cameras.every(({usableFormats}) =>
    usableFormats.some(format => format.frameRates.includes(30)),
  );
  return supports30Fps ? 30 : 24;
}

/** Log is given up first, then resolution, then fps, then stabilization. */
function listTargets(
  request: FormatRequest,
  fallbackFps: FrameRate,
): CaptureTarget[] {
  return listWithFallback(request.stabilization, false).flatMap(isStabilized =>
    listWithFallback(request.fps, fallbackFps).flatMap(fps =>
      listWithFallback(request.resolution, '1080p').flatMap(resolution =>
        listWithFallback(request.logEnabled, false).map(isLog => ({
          resolution,
          fps,
          isStabilized,
          isLog,
        })),
      ),
    ),
  );
}

/** Encoder limits are the vendor's claim, so 1080p at 30 fps or less is attempted regardless. */
function isEncodable(
  encoder: EncoderInfo,
  {resolution, fps}: CaptureTarget,
): boolean {
  return (
    (resolution === '1080p' && fps <= 30) ||
    canEncodeBothClips(encoder, resolution, fps)
  );
}

function listTargetDowngrades(
  request: FormatRequest,
  target: CaptureTarget,
  mode: CaptureMode,
): DowngradeReason[] {
  const reasons: DowngradeReason[] = [];
  if (target.resolution !== request.resolution) {
    reasons.push(
      mode === 'single' ? 'resolution/hardware' : 'resolution/dualHardware',
    );
  }
  if (target.fps !== request.fps) {
    reasons.push('fps/hardware');
  }
  if (target.isStabilized !== request.stabilization) {
    reasons.push('stabilization/hardware');
  }
  if (target.isLog !== request.logEnabled) {
    reasons.push('log/format');
  }
  return reasons;
}

function createSessionConfig(
  streams: StreamPlan[],
  target: CaptureTarget,
): SessionConfig {
  return {
    streams: streams.map(({camera, format}) => ({
      cameraId: camera.id,
      formatId: format.id,
    })),
    fps: target.fps,
    isStabilizationEnabled: target.isStabilized,
    logProfile: target.isLog ? (streams[0]?.format.logProfile ?? null) : null,
  };
}

/** Returns the ways to open the cameras, best first. The list is empty on a device without a usable camera. */
export function planSessions(input: PlannerInput): SessionCandidate[] {
  const selection = findCamerasWithFallback(input.hardware, input.request);
  const encoder = findPreferredEncoder(input.hardware);
  if (!selection || !encoder) {
    return [];
  }
  const {mode} = selection;
  const {request, reasons} = restrictRequest(input, selection);
  return listTargets(request, getFallbackFps(selection))
    .filter(target => isEncodable(encoder, target))
    .flatMap(target =>
      rankStreamFormats(selection, target).map(streams => ({
        config: createSessionConfig(streams, target),
        streams,
        hasPerStreamControls:
          selection.concurrentSet?.hasPerStreamControls ?? false,
        mode,
        resolution: target.resolution,
        fps: target.fps,
        bitratePreset: request.bitratePreset,
        container: request.container,
        encoder,
        timelapseIntervalSec: request.isTimelapse
          ? request.timelapseIntervalSec
          : null,
        isWatermarked:
          getLockedFeature({kind: 'noWatermark', mode}, input.isPro) !== null,
        downgradeReasons: [
          ...reasons,
          ...listTargetDowngrades(request, target, mode),
        ],
      })),
    );
}

/** Equal configs have equal keys. */
export function getSessionKey(config: SessionConfig): string {
  return JSON.stringify(config);
}

/** The best candidate that the hardware has not rejected. A dual mode with none left falls back to Single. */
export function findBestCandidate(
  input: PlannerInput,
  rejectedSessionKeys: readonly string[],
): SessionCandidate | null {
  const candidate = planSessions(input).find(
    ({config}) => !rejectedSessionKeys.includes(getSessionKey(config)),
  );
  if (candidate || input.request.lastMode === 'single') {
    return candidate ?? null;
  }
  const request: FormatRequest = {...input.request, lastMode: 'single'};
  const fallback = findBestCandidate({...input, request}, rejectedSessionKeys);
  return (
    fallback && {
      ...fallback,
      downgradeReasons: ['mode/hardware', ...fallback.downgradeReasons],
    }
  );
}
