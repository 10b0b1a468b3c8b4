import { createContext, use } from "react"
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from "react-native"
import { type Theme, createTheme } from "./theme"

export type { Theme }

export const ActiveTheme = createContext<Theme>(createTheme(false, 1))

export function useTheme(): Theme {
  return use(ActiveTheme)
}

/** Declares a style as a function of the theme. The result is computed once for each theme. */
export function defineStyle<const Style extends ViewStyle | TextStyle | ImageStyle>(
  computeStyle: (theme: Theme) => Style,
): (theme: Theme) => Style {
  const stylesByTheme = new WeakMap<Theme, Style>()
  return (theme) => {
    let style = stylesByTheme.get(theme)
    if (!style) {
      style = StyleSheet.create({ style: computeStyle(theme) }).style
      stylesByTheme.set(theme, style)
    }
    return style
  }
}
