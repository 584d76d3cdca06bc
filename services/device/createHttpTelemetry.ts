import {CodedError} from '../../domain/errors';
import {waitWithTimeout} from '../../helpers/waitWithTimeout';
import type {Telemetry} from '../Telemetry';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpTelemetry(endpoint: string): Telemetry {
  return {
    async sendEvents(events) {
      const controller = new AbortController();
      const request = fetch(endpoint, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        // A cookie would link the requests of one user.
        credentials: 'omit',
        body: JSON.stringify({events}),
        signal: controller.signal,
      });
      const response = await waitWithTimeout(request, REQUEST_TIMEOUT_MS, () =>
        controller.abort(),
      );
      if (!response.ok) {
        throw new CodedError(
          'telemetry/rejected',
          `POST ${endpoint} returned status ${response.status}`,
        );
      }
    },
  };
}
