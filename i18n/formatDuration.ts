import { t } from "./index"

/** 95 becomes "1 hr 35 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  if (hours === 0) return t("common.minutes", { minutes })
  if (minutes === 0) return t("common.hours", { hours })
  return `${t("common.hours", { hours })} ${t("common.minutes", { minutes })}`
}
