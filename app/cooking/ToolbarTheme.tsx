import { ActiveTheme, useTheme } from "@/theme"
import { createTheme } from "@/theme/theme"
import { type ReactElement, type ReactNode, useMemo } from "react"

const MAX_TOOLBAR_TEXT_SCALE = 1.25

/** Limits the text size of bars that do not scroll, so that they leave the screen to the step. */
export function ToolbarTheme({ children }: { children: ReactNode }): ReactElement {
  const { isDark, textScale } = useTheme()
  const theme = useMemo(
    () => createTheme(isDark, Math.min(textScale, MAX_TOOLBAR_TEXT_SCALE)),
    [isDark, textScale],
  )
  return <ActiveTheme value={theme}>{children}</ActiveTheme>
}
