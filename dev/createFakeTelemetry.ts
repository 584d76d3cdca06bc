import type {Telemetry, TelemetryEvent} from '../services/Telemetry';

export type FakeTelemetry = Telemetry & {
  events: TelemetryEvent[];
  isReachable: boolean;
};

export function createFakeTelemetry(): FakeTelemetry {
  const telemetry: FakeTelemetry = {
    events: [],
    isReachable: true,
    async sendEvents(events) {
      if (!telemetry.isReachable) {
        throw new Error('isReachable is false');
      }
      telemetry.events.push(...events);
    },
  };
  return telemetry;
}
