import { useSetting } from "@/hooks/useSettings"
import type { Settings } from "@/stores/settingsStore"
import { ActiveTheme } from "@/theme"
import { createTheme } from "@/theme/theme"
import { type ReactElement, type ReactNode, useMemo } from "react"
import { useColorScheme, useWindowDimensions } from "react-native"

const TEXT_SCALES: Record<Settings["textSize"], number> = {
  standard: 1,
  large: 1.2,
  larger: 1.5,
  largest: 2,
}

export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme()
  const { fontScale } = useWindowDimensions()
  const appearance = useSetting("appearance")
  const textScale = TEXT_SCALES[useSetting("textSize")] * Math.max(fontScale, 1)
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark"
  const theme = useMemo(() => createTheme(isDark, textScale), [isDark, textScale])
  return <ActiveTheme value={theme}>{children}</ActiveTheme>
}
