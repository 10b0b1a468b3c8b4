import { useTheme } from "@/theme"
import { type ReactElement, useEffect } from "react"

/** Passes the theme to what the browser draws itself: scroll bars, focus rings and the title bar. */
export function PlatformProviders({ children }: { children: ReactElement }): ReactElement {
  const { isDark, colors } = useTheme()
  useEffect(() => {
    const { style } = document.documentElement
    style.setProperty("color-scheme", isDark ? "dark" : "light")
    style.setProperty("--page-color", colors.page)
    style.setProperty("--focus-color", colors.accent)
    document.querySelector("meta[name=theme-color]")?.setAttribute("content", colors.page)
  }, [colors, isDark])
  return children
}
