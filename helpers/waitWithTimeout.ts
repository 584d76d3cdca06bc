/** Calls `onTimeout` if `promise` is pending after `timeoutMs`, and still settles with `promise`. */
export async function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  onTimeout: () => void,
): Promise<Result> {
  const timer = setTimeout(onTimeout, timeoutMs);
  try {
    return await promise;
  } finally {
    clearTimeout(timer);
  }
}
