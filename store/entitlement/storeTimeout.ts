export const STORE_TIMEOUT_MS = 15_000;

/** Calls `onTimeout` if `response` is late, and still settles with it, because a late purchase has been paid for. */
export async function waitForStore<Result>(
  response: Promise<Result>,
  onTimeout: () => void,
): Promise<Result> {
  const timer = setTimeout(onTimeout, STORE_TIMEOUT_MS);
  try {
    return await response;
  } finally {
    clearTimeout(timer);
  }
}
