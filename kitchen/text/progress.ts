/** `fraction` runs from 0 to 1. Await each call: it rejects with `CancelledError` after a cancel. */
export type ReportProgress = (fraction: number) => Promise<void>

export class CancelledError extends Error {}
