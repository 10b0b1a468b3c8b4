import { Text } from "@/components/Text"
import { useImageUri } from "@/hooks/useImageUri"
import { t } from "@/i18n"
import type { ImageSize } from "@/services/contracts/images"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { StyleSheet, type TextStyle, View } from "react-native"

/** Width over height, assumed until an image has loaded. */
export const DEFAULT_ASPECT_RATIO = 4 / 3

interface PageImageProps {
  imageRef: string
  size?: ImageSize
  onAspectRatio?: (aspectRatio: number) => void
}

/** A whole page, fitted inside its parent. The parent supplies the accessible name. */
export function PageImage(props: PageImageProps): ReactElement {
  const { imageRef, size = "full", onAspectRatio } = props
  const { uri, isMissing } = useImageUri(imageRef, size)
  if (isMissing) {
    return (
      <Text variant="small" color="textMuted" isCentered style={$missing}>
        {t("scan.pages.missing")}
      </Text>
    )
  }
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {uri ? (
        <Image
          source={{ uri }}
          contentFit="contain"
          cachePolicy="memory"
          allowDownscaling={false}
          onLoad={({ source }) => onAspectRatio?.(source.width / source.height)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  )
}

const $missing: TextStyle = { margin: "auto" }
