export type TelemetryEvent = {
  name: string;
  occurredAt: string;
  properties: Record<string, string | number | boolean>;
};

export interface Telemetry {
  /** Rejects if the events were not accepted. */
  sendEvents(events: readonly TelemetryEvent[]): Promise<void>;
}
