import { Row } from "@/components/Flex"
import { Panel } from "@/components/Panel"
import { Text } from "@/components/Text"
import type { VideoPreview } from "@/services/importing/importJob"
import { defineStyle, useTheme } from "@/theme"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

export function VideoPreviewPanel({ preview }: { preview: VideoPreview }): ReactElement | null {
  const theme = useTheme()
  const { title, imageUri } = preview
  if (!title && !imageUri) return null
  return (
    <Panel>
      <Row wraps>
        {imageUri ? (
          <View aria-hidden style={$thumbnail(theme)}>
            <Image source={{ uri: imageUri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
          </View>
        ) : null}
        <Text variant="bodyBold" style={$title(theme)}>
          {title}
        </Text>
      </Row>
    </Panel>
  )
}

const $thumbnail = defineStyle(({ radii }) => ({
  width: 128,
  height: 72,
  overflow: "hidden",
  borderRadius: radii.control,
}))

const $title = defineStyle(({ textScale }) => ({ flexGrow: 1, flexBasis: 160 * textScale }))
