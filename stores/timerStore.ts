import { t } from "@/i18n"
import { formatTimerOrigin } from "@/i18n/formatTimer"
import {
  type CookingTimer,
  type TimerRequest,
  addMinute,
  createTimer,
  isCookingTimer,
  isTimerExpired,
} from "@/kitchen/cooking/timer"
import { isArrayOf } from "@/kitchen/records/guards"
import { createStoredValue } from "@/services/records/storedValue"
import { createStore, type StoreApi } from "zustand"
import type { AppContext } from "./appContext"
import { createNoticeStore } from "./noticeStore"

export interface TimerState {
  /** In the order in which they were started, so that none moves under a finger. */
  timers: CookingTimer[]
  /** Epoch milliseconds, as of the last change or `refreshTime`. */
  currentTime: number
  load(): Promise<void>
  refreshTime(): void
  startTimer(request: TimerRequest): Promise<void>
  extendTimer(timer: CookingTimer): Promise<void>
  removeTimer(id: string): Promise<void>
}

/** Without a `replacement`, the timer is removed. */
function replaceTimer(
  timers: CookingTimer[],
  id: string,
  replacement?: CookingTimer,
): CookingTimer[] {
  if (!timers.some((timer) => timer.id === id)) return timers.concat(replacement ?? [])
  return timers.flatMap((timer) => (timer.id === id ? (replacement ?? []) : timer))
}

export function countExpiredTimers({ timers, currentTime }: TimerState): number {
  return timers.filter((timer) => isTimerExpired(timer, currentTime)).length
}

export function createTimerStore(context: AppContext): StoreApi<TimerState> {
  const { alarm, notifications, storage, system } = context.services
  const storedTimers = createStoredValue(storage, "cooking-timers", (value) =>
    isArrayOf(value, isCookingTimer),
  )
  const { reportWrite, showError } = context.getStore(createNoticeStore).getState()
  let hasWarnedOfForegroundOnly = false

  async function scheduleNotification(timer: CookingTimer): Promise<void> {
    const title = t("cooking.timers.expired", { title: timer.title })
    const result = await notifications
      .schedule({ id: timer.id, title, body: formatTimerOrigin(timer), time: timer.endTime })
      .catch(console.error)
    if (result?.kind === "ok" || hasWarnedOfForegroundOnly) return
    hasWarnedOfForegroundOnly = true
    showError(t("cooking.timers.foregroundOnly"))
  }

  return createStore<TimerState>((set, get) => {
    /** Also brings the notifications into line with `timers`. */
    function setTimers(timers: CookingTimer[] = []): void {
      const previousEndTimes = new Map(get().timers.map(({ id, endTime }) => [id, endTime]))
      set({ timers, currentTime: system.getTime() })
      for (const timer of timers) {
        if (previousEndTimes.get(timer.id) !== timer.endTime) void scheduleNotification(timer)
        previousEndTimes.delete(timer.id)
      }
      for (const id of previousEndTimes.keys()) notifications.cancel(id).catch(console.error)
    }

    async function writeTimer(id: string, timer?: CookingTimer): Promise<void> {
      setTimers(replaceTimer(get().timers, id, timer))
      reportWrite(await storedTimers.update((stored = []) => replaceTimer(stored, id, timer)))
    }

    storedTimers.subscribe(setTimers)
    return {
      timers: [],
      currentTime: system.getTime(),
      load: async () => setTimers(await storedTimers.load()),
      refreshTime: () => set({ currentTime: system.getTime() }),
      startTimer(request) {
        alarm.prepare()
        const timer = createTimer(request, system.getTime())
        return writeTimer(timer.id, timer)
      },
      extendTimer: (timer) => writeTimer(timer.id, addMinute(timer, system.getTime())),
      removeTimer: (id) => writeTimer(id),
    }
  })
}
