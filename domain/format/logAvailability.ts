import {findBestCandidate} from './planSessions';
import type {PlannerInput} from './restrictRequest';
import type {DowngradeReason, LogUnavailableReason} from './types';

function isLogReason(reason: DowngradeReason): reason is LogUnavailableReason {
  return reason.startsWith('log/');
}

/** Why switching log on would have no effect, or null if it would work. */
export function findLogUnavailableReason(
  input: PlannerInput,
  rejectedSessionKeys: readonly string[],
): LogUnavailableReason | null {
  const request = {...input.request, logEnabled: true};
  const candidate = findBestCandidate({...input, request}, rejectedSessionKeys);
  return candidate
    ? (candidate.downgradeReasons.find(isLogReason) ?? null)
    : 'log/device';
}
