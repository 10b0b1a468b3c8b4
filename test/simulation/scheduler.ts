import { setImmediate } from "node:timers/promises"
import type { Random } from "./random"

export type Scheduler = ReturnType<typeof createScheduler>

/** Interleaves named processes, by suspending each of them before and after every call it makes. */
export function createScheduler(random: Random) {
  let suspensions: { processName: string; resume: () => void }[] = []
  const runningNames = new Set<string>()
  const errors: unknown[] = []

  function suspendProcess(processName: string) {
    return new Promise<void>((resume) => suspensions.push({ processName, resume }))
  }

  /** Lets every resumed process run to its next suspension. */
  async function flushMicrotasks() {
    await setImmediate()
    if (errors.length > 0) throw errors[0]
  }

  async function runStep() {
    const suspension = random.pickItem(suspensions)
    if (!suspension) return
    suspensions = suspensions.filter((other) => other !== suspension)
    suspension.resume()
    await flushMicrotasks()
  }

  return {
    /** A copy of `target` whose listed methods are scheduled as steps of the process. */
    interceptCalls<Target>(processName: string, target: Target, methodNames: (keyof Target)[]) {
      const methods = methodNames.map((methodName) => [
        methodName,
        async (...parameters: unknown[]) => {
          await suspendProcess(processName)
          const result = await target[methodName](...parameters)
          await suspendProcess(processName)
          return result
        },
      ])
      return { ...target, ...Object.fromEntries(methods) } as Target
    },
    /** Does nothing while a process of this name is running. */
    async startProcess(processName: string, runProcess: () => Promise<unknown>) {
      if (runningNames.has(processName)) return
      runningNames.add(processName)
      runProcess().then(
        () => runningNames.delete(processName),
        (error) => errors.push(error),
      )
      await flushMicrotasks()
    },
    /** The process is never resumed, so none of its clean-up runs. */
    crashProcess(processName: string) {
      suspensions = suspensions.filter((suspension) => suspension.processName !== processName)
      runningNames.delete(processName)
    },
    runStep,
    async runUntilIdle() {
      while (suspensions.length > 0) await runStep()
    },
  }
}
