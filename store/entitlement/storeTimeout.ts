import {waitWithTimeout} from '../../helpers/waitWithTimeout';

export const STORE_TIMEOUT_MS = 15_000;

/** A late `response` still counts after `onTimeout`, because a late purchase has been paid for. */
export function waitForStore<Result>(
  response: Promise<Result>,
  onTimeout: () => void,
): Promise<Result> {
  return waitWithTimeout(response, STORE_TIMEOUT_MS, onTimeout);
}
