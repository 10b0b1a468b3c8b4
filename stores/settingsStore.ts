import { isObject } from "@/kitchen/records/guards"
import { SORT_ORDERS } from "@/kitchen/search/sortRecipes"
import { createStoredValue } from "@/services/records/storedValue"
import { createStore, type StoreApi } from "zustand"
import type { AppContext } from "./appContext"
import { createNoticeStore } from "./noticeStore"

/** The first option of each setting is its default. */
export const SETTING_OPTIONS = {
  textSize: ["standard", "large", "larger", "largest"],
  appearance: ["system", "light", "dark"],
  measurementSystem: ["original", "us", "metric"],
  sortOrder: SORT_ORDERS,
} as const

export type SettingName = keyof typeof SETTING_OPTIONS
export type Settings = { [Name in SettingName]: (typeof SETTING_OPTIONS)[Name][number] }

export interface SettingsState extends Settings {
  load(): Promise<void>
  changeSettings(changes: Partial<Settings>): Promise<void>
}

function parseSettings(stored: Record<string, unknown> = {}): Settings {
  const entries = Object.entries(SETTING_OPTIONS).map(([name, options]) => [
    name,
    options.find((option) => option === stored[name]) ?? options[0],
  ])
  return Object.fromEntries(entries)
}

export function createSettingsStore(context: AppContext): StoreApi<SettingsState> {
  const storedSettings = createStoredValue(context.services.storage, "settings", isObject)
  return createStore<SettingsState>((set) => {
    storedSettings.subscribe((stored) => set(parseSettings(stored)))
    return {
      ...parseSettings(),
      load: async () => set(parseSettings(await storedSettings.load())),
      async changeSettings(changes) {
        set(changes)
        const result = await storedSettings.update((stored) => ({ ...stored, ...changes }))
        context.getStore(createNoticeStore).getState().reportWrite(result)
      },
    }
  })
}
