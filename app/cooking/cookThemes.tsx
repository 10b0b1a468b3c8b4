import { ActiveTheme, useTheme } from "@/theme"
import { createTheme } from "@/theme/theme"
import { type PropsWithChildren, type ReactElement, useMemo } from "react"
import { useWindowDimensions } from "react-native"

const MAX_TOOLBAR_TEXT_SCALE = 1.25
const MIN_TABLET_TEXT_SCALE = 1.4
const MIN_TABLET_SIDE = 600

function ScaledTheme({
  textScale,
  children,
}: PropsWithChildren<{ textScale: number }>): ReactElement {
  const { isDark } = useTheme()
  const theme = useMemo(() => createTheme(isDark, textScale), [isDark, textScale])
  return <ActiveTheme value={theme}>{children}</ActiveTheme>
}

/** Enlarges the text on a tablet or computer, which stands further from the cook than a phone. */
export function CookModeTheme({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions()
  const minTextScale = Math.min(width, height) >= MIN_TABLET_SIDE ? MIN_TABLET_TEXT_SCALE : 1
  const textScale = Math.max(useTheme().textScale, minTextScale)
  return <ScaledTheme textScale={textScale}>{children}</ScaledTheme>
}

/** Limits the text size of bars that do not scroll, so that they leave the screen to the step. */
export function ToolbarTheme({ children }: PropsWithChildren): ReactElement {
  const textScale = Math.min(useTheme().textScale, MAX_TOOLBAR_TEXT_SCALE)
  return <ScaledTheme textScale={textScale}>{children}</ScaledTheme>
}
