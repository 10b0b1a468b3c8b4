import { useTheme } from "@/theme"
import type { ColorName } from "@/theme/colors"
import Ionicons from "@expo/vector-icons/Ionicons"
import type { ReactElement } from "react"

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  color?: ColorName
  /** A multiple of the theme's icon size. */
  scale?: number
}

/** Decorative: an icon always stands beside words, so screen readers skip it. */
export function Icon({ name, color = "accent", scale = 1 }: IconProps): ReactElement {
  const { colors, iconSize } = useTheme()
  return <Ionicons aria-hidden name={name} color={colors[color]} size={iconSize * scale} />
}
