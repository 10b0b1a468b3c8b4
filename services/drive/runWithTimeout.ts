/**
 * Aborts `task` after `timeoutMs`, without waiting for it to settle: on Android, Expo's `fetch`
 * never settles the body of a response whose connection has dropped.
 */
export function runWithTimeout<Result>(
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | { kind: "timeout" }> {
  const controller = new AbortController()
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      resolve({ kind: "timeout" })
      controller.abort()
    }, timeoutMs)
    task(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject)
  })
}
