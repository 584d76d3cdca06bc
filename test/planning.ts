import {hardwareFixtures} from '../dev/hardwareFixtures';
import {planRecordings} from '../domain/format/planRecordings';
import {findBestCandidate} from '../domain/format/planSessions';
import {createDefaultSettings} from '../domain/settings';

export const DEVICE_ORIENTATIONS = [
  'portrait',
  'landscapeLeft',
  'portraitUpsideDown',
  'landscapeRight',
];

export function createPlannerInput({
  fixture = 'iphone13Mini',
  isPro = true,
  thermalState = 'nominal',
  ...request
} = {}) {
  return {
    hardware: {...hardwareFixtures[fixture], thermalState},
    request: {...createDefaultSettings('mov'), isTimelapse: false, ...request},
    isPro,
  };
}

/** Runs the whole planner. `options` holds settings, planner inputs and framing. */
export function planTake({
  deviceOrientation = 'portrait',
  cropOffset = 0.5,
  shouldBakeLut = false,
  streamSizes = null,
  ...options
} = {}) {
  const input = createPlannerInput(options);
  const candidate = findBestCandidate(input, []);
  const {encoders} = input.hardware;
  const plans = planRecordings({
    candidate,
    streamSizes,
    encoders,
    deviceOrientation,
    cropOffset,
    shouldBakeLut,
  });
  return {input, candidate, plans, plan: plans[0]};
}
