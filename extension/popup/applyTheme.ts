import { type ColorName, darkColors, lightColors } from "@/theme/colors"
import { MIN_CONTROL_HEIGHT, radii, spacing } from "@/theme/metrics"
import { createTypeStyles } from "@/theme/typography"

/** Exposes the app's theme to popup.css as custom properties. */
export function applyTheme(): void {
  const { style } = document.documentElement
  for (const [name, lightColor] of Object.entries(lightColors)) {
    if (Array.isArray(lightColor)) continue
    const darkColor = darkColors[name as ColorName]
    style.setProperty(`--color-${name}`, `light-dark(${lightColor}, ${darkColor})`)
  }
  for (const [name, { fontSize, lineHeight, fontFamily }] of Object.entries(createTypeStyles(1))) {
    style.setProperty(`--font-${name}`, `${fontSize}px/${lineHeight}px ${fontFamily}, sans-serif`)
  }
  for (const [name, size] of Object.entries(spacing)) {
    style.setProperty(`--space-${name}`, `${size}px`)
  }
  for (const [name, size] of Object.entries(radii)) {
    style.setProperty(`--radius-${name}`, `${size}px`)
  }
  style.setProperty("--control-height", `${MIN_CONTROL_HEIGHT}px`)
}
