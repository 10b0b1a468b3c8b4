import {
  type SettingName,
  type Settings,
  type SettingsState,
  createSettingsStore,
} from "@/stores/settingsStore"
import { useAppStore } from "./useAppContext"

export function useSetting<Name extends SettingName>(name: Name): Settings[Name] {
  return useAppStore(createSettingsStore, (state: Settings) => state[name])
}

export function useChangeSettings(): SettingsState["changeSettings"] {
  return useAppStore(createSettingsStore, (state) => state.changeSettings)
}
