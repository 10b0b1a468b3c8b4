import { CancelledError, type ReportProgress } from "@/kitchen/text/progress"
import { useEffect, useRef, useState } from "react"

const PROGRESS_INTERVAL_MS = 150

export interface ProgressTask {
  /** Undefined while no task runs, and for a task that ends within the first interval. */
  progress?: number
  runTask<Result>(task: (reportProgress: ReportProgress) => Promise<Result>): Promise<Result>
  cancelTask(): void
}

/** Runs a long task with progress. Unmounting cancels it. */
export function useProgressTask(): ProgressTask {
  const [progress, setProgress] = useState<number>()
  const controller = useRef<AbortController>(undefined)
  useEffect(() => () => controller.current?.abort(), [])

  return {
    progress,
    cancelTask: () => controller.current?.abort(),
    runTask(task) {
      controller.current = new AbortController()
      const { signal } = controller.current
      let lastReportTime = Date.now()

      async function reportProgress(fraction: number): Promise<void> {
        if (Date.now() - lastReportTime >= PROGRESS_INTERVAL_MS) {
          setProgress(fraction)
          // Synchronous file writes never yield to the event loop, so nothing else would run.
          await new Promise((resolve) => setTimeout(resolve))
          lastReportTime = Date.now()
        }
        if (signal.aborted) throw new CancelledError()
      }

      // Covers a task that waits on the platform, such as for a PDF, and reports nothing meanwhile.
      const timer = setTimeout(() => setProgress((current) => current ?? 0), PROGRESS_INTERVAL_MS)
      return task(reportProgress).finally(() => {
        clearTimeout(timer)
        setProgress(undefined)
      })
    },
  }
}
