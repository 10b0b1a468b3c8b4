import type { ImageSize } from "@/services/contracts/images"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { type DimensionValue, View } from "react-native"
import { PageImage } from "./PageImage"

interface PageThumbnailProps {
  imageRef: string
  width: DimensionValue
  size?: ImageSize
}

export function PageThumbnail({
  imageRef,
  width,
  size = "thumbnail",
}: PageThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={[$frame(useTheme()), { width }]}>
      <PageImage imageRef={imageRef} size={size} />
    </View>
  )
}

const $frame = defineStyle(({ colors, radii }) => ({
  aspectRatio: 1,
  overflow: "hidden",
  borderRadius: radii.control,
  backgroundColor: colors.band,
}))
