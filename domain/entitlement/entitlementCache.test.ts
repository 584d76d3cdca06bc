import {createEntitlement} from './entitlement';
import {
  advanceCache,
  createCache,
  DAY_MS,
  getOfflineDaysLeft,
  getProStatus,
  isResponseTrusted,
} from './entitlementCache';

const VERIFIED_AT_MS = Date.UTC(2027, 0, 10);

const createProCache = (expiresAtMs = null) =>
  createCache(createEntitlement(true, VERIFIED_AT_MS, expiresAtMs));

/** Each offset is one clock reading, relative to the verification. */
const advanceThroughOffsets = (cache, ...offsetsMs) =>
  offsetsMs.reduce(
    (current, offsetMs) => advanceCache(current, VERIFIED_AT_MS + offsetMs),
    cache,
  );

test.each([
  [0, 'active'],
  [5 * DAY_MS - 1, 'active'],
  [5 * DAY_MS, 'verificationDue'],
  [7 * DAY_MS, 'verificationDue'],
  [7 * DAY_MS + 1, 'lapsed'],
])('%i ms after the verification the status is %s', (offsetMs, status) => {
  expect(getProStatus(advanceThroughOffsets(createProCache(), offsetMs))).toBe(
    status,
  );
});

test('a user without a cache is free', () => {
  expect(getProStatus(null)).toBe('free');
});

test('a free user never lapses', () => {
  const cache = createCache(createEntitlement(false, VERIFIED_AT_MS));
  expect(getProStatus(advanceThroughOffsets(cache, 30 * DAY_MS))).toBe('free');
});

test.each([
  [DAY_MS - 1, 'active'],
  [DAY_MS, 'lapsed'],
])(
  'with an expiry after one day, the status at %i ms is %s',
  (offsetMs, status) => {
    const cache = createProCache(VERIFIED_AT_MS + DAY_MS);
    expect(getProStatus(advanceThroughOffsets(cache, offsetMs))).toBe(status);
  },
);

test('an entitlement that had expired when it was verified is free', () => {
  expect(getProStatus(createProCache(VERIFIED_AT_MS - 1))).toBe('free');
});

describe('with the clock set back', () => {
  test('Pro stays', () => {
    expect(
      getProStatus(advanceThroughOffsets(createProCache(), -365 * DAY_MS)),
    ).toBe('active');
  });

  test('the offline period keeps counting from the new time', () => {
    const cache = advanceThroughOffsets(
      createProCache(),
      4 * DAY_MS,
      -30 * DAY_MS,
      -26 * DAY_MS,
    );
    expect(cache.ageMs).toBe(8 * DAY_MS);
  });

  test('setting it right again adds only the time that has passed', () => {
    const cache = advanceThroughOffsets(
      createProCache(),
      DAY_MS,
      -365 * DAY_MS,
      2 * DAY_MS,
    );
    expect(cache.ageMs).toBe(2 * DAY_MS);
  });

  test('a lapsed entitlement does not return', () => {
    expect(
      getProStatus(advanceThroughOffsets(createProCache(), 8 * DAY_MS, 0)),
    ).toBe('lapsed');
  });

  test('an expired entitlement does not return', () => {
    const cache = createProCache(VERIFIED_AT_MS + DAY_MS);
    expect(getProStatus(advanceThroughOffsets(cache, 2 * DAY_MS, 0))).toBe(
      'lapsed',
    );
  });
});

test.each([
  [5, 2],
  [6, 1],
  [7, 1],
])('after %i days offline the warning counts %i', (dayCount, daysLeft) => {
  expect(
    getOfflineDaysLeft(
      advanceThroughOffsets(createProCache(), dayCount * DAY_MS),
    ),
  ).toBe(daysLeft);
});

test.each([
  {isOnline: true, isCachedPro: true, isOwned: false, expected: true},
  {isOnline: true, isCachedPro: true, isOwned: true, expected: true},
  {isOnline: false, isCachedPro: true, isOwned: false, expected: false},
  {isOnline: false, isCachedPro: true, isOwned: true, expected: false},
  {isOnline: false, isCachedPro: false, isOwned: true, expected: true},
])('isResponseTrusted: %j', ({isOnline, isCachedPro, isOwned, expected}) => {
  const cache = createCache(createEntitlement(isCachedPro, VERIFIED_AT_MS));
  const response = createEntitlement(isOwned, VERIFIED_AT_MS);
  expect(isResponseTrusted(response, cache, isOnline)).toBe(expected);
});
