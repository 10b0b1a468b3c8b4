import type { Box } from "@/kitchen/reading/photo/recognizedPage"
import { padRegion } from "@/kitchen/scan/regions"
import { lightColors } from "@/theme/colors"
import type { ReactElement } from "react"
import { Pressable, type ViewStyle } from "react-native"

const REGION_PADDING = { x: 0.012, y: 0.008 }

interface TextRegionProps {
  text: string
  /** In fractions of the parent's size. */
  region: Box
  onPress: () => void
}

export function TextRegion({ text, region, onPress }: TextRegionProps): ReactElement {
  const { x, y, width, height } = padRegion(region, REGION_PADDING)
  const position: ViewStyle = {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  }
  return (
    <Pressable
      role="button"
      aria-label={text}
      hitSlop={6}
      onPress={onPress}
      style={({ pressed, hovered }) => [$region, position, (pressed || hovered) && $active]}
    />
  )
}

// The photo does not follow the theme, so neither do the marks on it.
const $region: ViewStyle = {
  position: "absolute",
  borderRadius: 4,
  borderWidth: 2,
  borderColor: lightColors.accent,
  backgroundColor: "rgba(255, 214, 80, 0.18)",
}

const $active: ViewStyle = { backgroundColor: "rgba(255, 214, 80, 0.45)" }
