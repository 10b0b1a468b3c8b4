import type { CookingTimer } from "@/kitchen/cooking/timer"
import { t } from "./index"

function splitSeconds(totalSeconds: number): Record<"hours" | "minutes" | "seconds", number> {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  }
}

/** 4500 becomes "1 hour 15 minute", to stand before the word "timer". */
export function formatTimerDuration(totalSeconds: number): string {
  const counts = splitSeconds(totalSeconds)
  return (["hours", "minutes", "seconds"] as const)
    .filter((unit) => counts[unit] > 0)
    .map((unit) => t(`cooking.timers.${unit}`, { count: counts[unit] }))
    .join(" ")
}

/** 65 becomes "1:05", and 3605 becomes "1:00:05". */
export function formatCountdown(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds)
  const [first, ...others] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds]
  return [first, ...others.map((count) => String(count).padStart(2, "0"))].join(":")
}

/** "Step 3, 25 minute timer". */
export function formatTimerOrigin({ stepIndex, durationSeconds }: CookingTimer): string {
  const duration = formatTimerDuration(durationSeconds)
  return t("cooking.timers.origin", { stepNumber: stepIndex + 1, duration })
}
