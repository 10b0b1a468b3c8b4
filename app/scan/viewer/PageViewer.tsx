import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { Overlay } from "@/components/Overlay"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { ZoomablePage } from "./ZoomablePage"

interface PageViewerProps {
  imageRef: string
  title: string
  onClose: () => void
}

/** One page on the whole screen. Open while it is mounted. */
export function PageViewer({ imageRef, title, onClose }: PageViewerProps): ReactElement {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={$surface(theme)}>
        <View style={[$safeArea(theme), insets]}>
          <Row style={$header}>
            <Text variant="heading" headingLevel={2} tabIndex={-1}>
              {title}
            </Text>
            <Button variant="primary" icon="close" label={t("common.close")} onPress={onClose} />
          </Row>
          <ZoomablePage imageRef={imageRef} />
        </View>
      </View>
    </Overlay>
  )
}

const $surface = defineStyle(({ colors }) => ({ flex: 1, backgroundColor: colors.page }))

const $safeArea = defineStyle(({ spacing }) => ({
  position: "absolute",
  gap: spacing.xs,
  padding: spacing.xs,
}))

const $header: ViewStyle = { justifyContent: "space-between" }
