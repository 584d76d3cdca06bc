import {CodedError} from '../../domain/errors';
import type {Telemetry} from '../Telemetry';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpTelemetry(endpoint: string): Telemetry {
  return {
    async sendEvents(events) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      try {
        const response = await fetch(endpoint, {
          method: 'POST',
          headers: {'Content-Type': 'application/json'},
          // A cookie would link the requests of one user.
          credentials: 'omit',
          body: JSON.stringify({events}),
          signal: controller.signal,
        });
        if (!response.ok) {
          throw new CodedError(
            'telemetry/rejected',
            `POST ${endpoint} returned status ${response.status}`,
          );
        }
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
