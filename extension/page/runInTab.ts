/** Resolves to undefined where the tab has closed or navigated, or is one of the browser's own. */
export async function runInTab<Args extends unknown[], Result>(
  tabId: number,
  func: (...args: Args) => Result,
  args: Args,
  world: "ISOLATED" | "MAIN" = "ISOLATED",
): Promise<Awaited<Result> | undefined> {
  try {
    const [frame] = await chrome.scripting.executeScript({ target: { tabId }, func, args, world })
    return (frame.result ?? undefined) as Awaited<Result> | undefined
  } catch {
    return undefined
  }
}
