import type { Choice } from "@/components/choiceSheetProps"
import { useServices } from "@/hooks/useAppContext"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"

const ADD_METHODS = [
  { name: "manual", icon: "create-outline", route: "Editor" },
  { name: "photo", icon: "camera-outline", route: "PhotoCapture" },
  { name: "scan", icon: "albums-outline", route: "BatchScan" },
  { name: "video", icon: "play-circle-outline", route: "VideoImport" },
  { name: "web", icon: "globe-outline", route: "WebImport" },
] as const

export function useAddChoices(): (Choice & { help: string })[] {
  const navigation = useAppNavigation()
  const { system } = useServices()
  return ADD_METHODS.map(({ name, icon, route }) => ({
    icon,
    label: t(`add.${name}.label`),
    help: t(`add.${name}.help`),
    onSelect() {
      if (route === "Editor") navigation.navigate(route, { id: system.createId() })
      else navigation.navigate(route)
    },
  }))
}
