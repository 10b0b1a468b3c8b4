import { useImageUri } from "@/hooks/useImageUri"
import { chooseCover } from "@/kitchen/recipe/chooseCover"
import type { ImageSize } from "@/services/contracts/images"
import { defineStyle, useTheme } from "@/theme"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { type DimensionValue, StyleSheet, View } from "react-native"
import { Drawing } from "./Drawing"

interface RecipeCoverProps {
  recipe: { title: string; imageRef?: string }
  width: DimensionValue
  height: number
  imageSize?: ImageSize
}

/** The recipe's photo, or a drawing chosen by its title. */
export function RecipeCover(props: RecipeCoverProps): ReactElement {
  const { recipe, width, height, imageSize = "thumbnail" } = props
  const theme = useTheme()
  const { uri, isMissing } = useImageUri(recipe.imageRef, imageSize)
  return (
    <View aria-hidden style={[$frame(theme), { width, height }]}>
      {isMissing && <Drawing name={chooseCover(recipe.title)} size={height * 0.92} />}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  )
}

const $frame = defineStyle(({ colors, radii }) => ({
  alignItems: "center",
  justifyContent: "center",
  overflow: "hidden",
  borderRadius: radii.control,
  backgroundColor: colors.band,
}))
