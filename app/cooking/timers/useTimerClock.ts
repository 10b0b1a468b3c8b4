import { useAppStore } from "@/hooks/useAppContext"
import { createTimerStore } from "@/stores/timerStore"
import { useEffect } from "react"

const TICK_INTERVAL_MS = 1000

/** Keeps the timer store's `currentTime` up to date, and returns it. */
export function useTimerClock(): number {
  const { timers, currentTime, refreshTime } = useAppStore(createTimerStore, (state) => state)
  const nextEndTime = Math.min(
    ...timers.map(({ endTime }) => endTime).filter((endTime) => endTime > currentTime),
  )

  useEffect(() => {
    const interval = setInterval(refreshTime, TICK_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [refreshTime])

  // A hidden browser tab runs an interval only once a minute, but a single timeout on time.
  useEffect(() => {
    if (nextEndTime === Infinity) return
    const timeout = setTimeout(refreshTime, nextEndTime - currentTime)
    return () => clearTimeout(timeout)
  }, [currentTime, nextEndTime, refreshTime])

  return currentTime
}
