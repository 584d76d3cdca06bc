import type {HardwareInfo} from 'bothways-recorder';
import {getLockedFeature} from '../entitlement/tierRules';
import {getTierOverrides} from '../entitlement/tierSettings';
import type {CameraSelection} from './cameraSelection';
import {findLogProfile} from './deviceCapabilities';
import type {
  DowngradeReason,
  FormatRequest,
  LogUnavailableReason,
} from './types';

export type PlannerInput = {
  hardware: HardwareInfo;
  request: FormatRequest;
  isPro: boolean;
};

type RestrictedRequest = {
  request: FormatRequest;
  reasons: DowngradeReason[];
};

function findLogRestriction(
  {hardware, isPro}: PlannerInput,
  selection: CameraSelection,
): LogUnavailableReason | null {
  if (selection.mode !== 'single') {
    return 'log/mode';
  }
  if (findLogProfile(hardware) === null) {
    return 'log/device';
  }
  const formats = selection.cameras.flatMap(({usableFormats}) => usableFormats);
  if (formats.every(format => format.logProfile === null)) {
    return 'log/camera';
  }
  return getLockedFeature({kind: 'log'}, isPro) ? 'log/tier' : null;
}

/** Applies the rules that do not depend on a camera format: mode, tier, heat and log. */
export function restrictRequest(
  input: PlannerInput,
  selection: CameraSelection,
): RestrictedRequest {
  const request = {...input.request};
  const reasons: DowngradeReason[] = [];
  const {mode} = selection;
  const tierOverrides = getTierOverrides(request, input.isPro);
  const isFrontCamera = selection.cameras[0]?.camera.lens === 'front';
  const isHot = ['serious', 'critical'].includes(input.hardware.thermalState);

  if (mode !== request.lastMode) {
    reasons.push('mode/hardware');
  }
  if (mode === 'single' && isFrontCamera !== (request.lastCamera === 'front')) {
    reasons.push('camera/hardware');
  }
  if (tierOverrides.resolution) {
    request.resolution = tierOverrides.resolution;
    reasons.push('resolution/tier');
  }
  if (request.resolution === '4k' && mode !== 'single' && isHot) {
    request.resolution = '1080p';
    reasons.push('resolution/thermal');
  }
  if (tierOverrides.bitratePreset) {
    request.bitratePreset = tierOverrides.bitratePreset;
    reasons.push('bitratePreset/tier');
  }
  if (
    request.isTimelapse &&
    getLockedFeature({kind: 'timelapse', mode}, input.isPro)
  ) {
    request.isTimelapse = false;
    reasons.push('timelapse/tier');
  }
  const logRestriction = findLogRestriction(input, selection);
  if (request.logEnabled && logRestriction) {
    request.logEnabled = false;
    reasons.push(logRestriction);
  }
  return {request, reasons};
}
