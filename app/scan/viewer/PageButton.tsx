import { Row } from "@/components/Flex"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { DEFAULT_ASPECT_RATIO, PageImage } from "./PageImage"
import { PageViewer } from "./PageViewer"

interface PageButtonProps {
  imageRef: string
  pageNumber: number
}

/** A page at the full width of its parent, which opens in the viewer. */
export function PageButton({ imageRef, pageNumber }: PageButtonProps): ReactElement {
  const theme = useTheme()
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO)
  const [isViewerOpen, setIsViewerOpen] = useState(false)
  return (
    <>
      <Touchable onPress={() => setIsViewerOpen(true)} style={$button(theme)}>
        <Row gap="xxs" style={$caption(theme)}>
          <Icon name="expand-outline" scale={0.75} />
          <Text variant="small" color="accent">
            {t("scan.pages.enlarge", { pageNumber })}
          </Text>
        </Row>
        <View style={{ aspectRatio }}>
          <PageImage imageRef={imageRef} onAspectRatio={setAspectRatio} />
        </View>
      </Touchable>
      {isViewerOpen && (
        <PageViewer
          imageRef={imageRef}
          title={t("scan.pages.name", { pageNumber })}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  )
}

const $button = defineStyle(({ colors, radii }) => ({
  overflow: "hidden",
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: colors.card,
}))

const $caption = defineStyle(({ spacing }) => ({ justifyContent: "center", padding: spacing.xxs }))
