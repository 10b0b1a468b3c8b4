const KEEP_ALIVE_INTERVAL_MS = 20_000

/** The browser stops a background script after 30 seconds without an extension API call. */
export function keepWorkerAlive<Result>(task: Promise<Result>): Promise<Result> {
  const timer = setInterval(() => void chrome.runtime.getPlatformInfo(), KEEP_ALIVE_INTERVAL_MS)
  return task.finally(() => clearInterval(timer))
}
