import {boolean, number, object, string, type Schema} from 'yup';
import type {Entitlement} from './entitlement';

export const DAY_MS = 24 * 60 * 60 * 1000;
const WARNING_AGE_MS = 5 * DAY_MS;
const MAX_AGE_MS = 7 * DAY_MS;

export type EntitlementCache = {
  entitlement: Entitlement;
  /** The time since `lastVerifiedAt`. It never decreases, even if the clock is set back. */
  ageMs: number;
  /** The clock reading up to which `ageMs` is counted. */
  clockMs: number;
};

/**
 * `verificationDue` still has Pro. `lapsed` had Pro at the last verification
 * and is on the free tier until the next one.
 */
export type ProStatus = 'free' | 'active' | 'verificationDue' | 'lapsed';

export function createCache(entitlement: Entitlement): EntitlementCache {
  return {
    entitlement,
    ageMs: 0,
    clockMs: Date.parse(entitlement.lastVerifiedAt),
  };
}

/**
 * While the clock is set back, counting continues from its new reading. Setting it
 * right again is not elapsed time, so the age is then measured from the verification.
 */
export function advanceCache(
  cache: EntitlementCache,
  nowMs: number,
): EntitlementCache {
  const clockAgeMs = nowMs - Date.parse(cache.entitlement.lastVerifiedAt);
  const isClockSetBack = clockAgeMs < cache.ageMs;
  return {
    ...cache,
    ageMs: isClockSetBack
      ? cache.ageMs + Math.max(nowMs - cache.clockMs, 0)
      : clockAgeMs,
    clockMs: nowMs,
  };
}

/** The time from the verification to `expiresAt`. */
function getValidityMs({expiresAt, lastVerifiedAt}: Entitlement): number {
  return expiresAt === null
    ? Infinity
    : Date.parse(expiresAt) - Date.parse(lastVerifiedAt);
}

export function getProStatus(cache: EntitlementCache | null): ProStatus {
  if (!cache?.entitlement.isPro) {
    return 'free';
  }
  const validityMs = getValidityMs(cache.entitlement);
  if (validityMs <= 0) {
    return 'free';
  }
  if (cache.ageMs > MAX_AGE_MS || cache.ageMs >= validityMs) {
    return 'lapsed';
  }
  return cache.ageMs >= WARNING_AGE_MS ? 'verificationDue' : 'active';
}

/** The days until an unverified entitlement lapses, rounded up. */
export function getOfflineDaysLeft(cache: EntitlementCache): number {
  const limitMs = Math.min(MAX_AGE_MS, getValidityMs(cache.entitlement));
  return Math.max(Math.ceil((limitMs - cache.ageMs) / DAY_MS), 1);
}

/**
 * Offline, the app stores answer from their own cache. That answer can reveal a
 * purchase that `cache` lacks, but it neither renews nor revokes one.
 */
export function isResponseTrusted(
  response: Entitlement,
  cache: EntitlementCache | null,
  isOnline: boolean,
): boolean {
  return isOnline || (response.isPro && !cache?.entitlement.isPro);
}

const timestampSchema = string().datetime().required();

export const entitlementCacheSchema: Schema<EntitlementCache | null> = object({
  entitlement: object({
    isPro: boolean().required(),
    productId: string().required(),
    expiresAt: timestampSchema.nullable(),
    lastVerifiedAt: timestampSchema,
  }).required(),
  ageMs: number().min(0).required(),
  clockMs: number().required(),
}).nullable();
