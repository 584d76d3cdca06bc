import {createHttpTelemetry} from './createHttpTelemetry';

const ENDPOINT = 'https://telemetry.invalid/events';
const events = [
  {
    name: 'appLaunched',
    occurredAt: '2027-01-10T18:00:00.000Z',
    properties: {multiCam: true},
  },
];

const mockFetch = implementation =>
  jest.spyOn(global, 'fetch').mockImplementation(implementation);

afterEach(() => jest.restoreAllMocks());

test('posts the events as JSON, without cookies', async () => {
  const fetch = mockFetch(async () => ({ok: true, status: 204}));
  await createHttpTelemetry(ENDPOINT).sendEvents(events);
  expect(fetch).toHaveBeenCalledWith(
    ENDPOINT,
    expect.objectContaining({
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      credentials: 'omit',
      body: JSON.stringify({events}),
    }),
  );
});

test('rejects on an error status', async () => {
  mockFetch(async () => ({ok: false, status: 503}));
  await expect(
    createHttpTelemetry(ENDPOINT).sendEvents(events),
  ).rejects.toThrow('503');
});

test('aborts a request that has no response after 15 s', async () => {
  jest.useFakeTimers();
  mockFetch(
    (_url, {signal}) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      ),
  );
  const request = createHttpTelemetry(ENDPOINT).sendEvents(events);
  jest.advanceTimersByTime(15_000);
  await expect(request).rejects.toThrow('Aborted');
});
