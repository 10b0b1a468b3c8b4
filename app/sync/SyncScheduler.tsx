import { showToast } from "@/components/Toasts"
import { useAppStore } from "@/hooks/useAppContext"
import { t } from "@/i18n"
import { createSyncStore } from "@/stores/syncStore"
import { useEffect } from "react"

/** Keeps sync running while it is turned on, and announces the recipes that arrive. */
export function SyncScheduler(): null {
  const { preferences, engine, lastReport, loadPreferences, loadEngine } = useAppStore(
    createSyncStore,
    (state) => state,
  )
  const { isEnabled } = preferences

  useEffect(() => void loadPreferences().catch(console.error), [loadPreferences])

  useEffect(() => {
    if (!isEnabled) return
    if (engine) return engine.startTriggers()
    loadEngine().catch(console.error)
  }, [isEnabled, engine, loadEngine])

  useEffect(() => {
    if (!lastReport) return
    const change = lastReport.addedTitles.length > 0 ? "added" : "updated"
    const titles = lastReport[`${change}Titles`]
    if (titles.length === 0) return
    showToast(t(`sync.arrival.${change}`, { count: titles.length, title: titles[0] }))
  }, [lastReport])

  return null
}
