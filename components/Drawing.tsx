import { DRAWINGS, type DrawingName } from "@/assets/drawings"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { View } from "react-native"

export function Drawing({ name, size }: { name: DrawingName; size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image source={DRAWINGS[name]} contentFit="contain" style={{ width: size, height: size }} />
    </View>
  )
}
