import { type Colors, darkColors, lightColors } from "./colors"
import { MIN_CONTROL_HEIGHT, radii, spacing } from "./metrics"
import { MAX_TEXT_SCALE, type TextVariant, type TypeStyle, createTypeStyles } from "./typography"

export interface Theme {
  isDark: boolean
  colors: Colors
  spacing: typeof spacing
  radii: typeof radii
  type: Record<TextVariant, TypeStyle>
  textScale: number
  controlHeight: number
  iconSize: number
}

export function createTheme(isDark: boolean, requestedTextScale: number): Theme {
  const textScale = Math.min(Math.max(requestedTextScale, 1), MAX_TEXT_SCALE)
  return {
    isDark,
    colors: isDark ? darkColors : lightColors,
    spacing,
    radii,
    type: createTypeStyles(textScale),
    textScale,
    controlHeight: Math.round(MIN_CONTROL_HEIGHT + 16 * (textScale - 1)),
    iconSize: Math.round(26 + 10 * (textScale - 1)),
  }
}
