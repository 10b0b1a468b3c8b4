import { Button } from "@/components/Button"
import { Column, Row } from "@/components/Flex"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, type ReactNode, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { DEFAULT_ASPECT_RATIO, PageImage } from "./PageImage"
import { PanViewport } from "./PanViewport"
import { useMeasuredSize } from "./useMeasuredSize"

const ZOOM_STEP = 1.5
const MAX_ZOOM = ZOOM_STEP ** 5

interface ZoomablePageProps {
  imageRef: string
  /** With it the frame takes the page's shape. Without it, its parent's remaining space. */
  maxHeight?: number
  /** Buttons that follow the zoom buttons. */
  actions?: ReactNode
  /** Laid over the image. Position them in percentages. */
  children?: ReactNode
}

function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, 1), MAX_ZOOM)
}

export function ZoomablePage(props: ZoomablePageProps): ReactElement {
  const { imageRef, maxHeight, actions, children } = props
  const theme = useTheme()
  const [frameSize, onLayout] = useMeasuredSize()
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO)
  const [zoom, setZoom] = useState(1)
  const fittedWidth = Math.floor(Math.min(frameSize.width, frameSize.height * aspectRatio))
  const width = Math.max(1, fittedWidth) * zoom
  const frameStyle = maxHeight
    ? { height: Math.min(maxHeight, frameSize.width / aspectRatio) }
    : $fill

  function multiplyZoom(factor: number): number {
    setZoom((current) => clampZoom(current * factor))
    return clampZoom(zoom * factor) / zoom
  }

  return (
    <Column gap="xs" fills={!maxHeight}>
      <View onLayout={onLayout} style={[$frame(theme), frameStyle]}>
        <PanViewport
          label={t("scan.pages.picture")}
          viewportSize={frameSize}
          contentSize={{ width, height: width / aspectRatio }}
          onPinch={multiplyZoom}
        >
          <PageImage imageRef={imageRef} onAspectRatio={setAspectRatio} />
          {children}
        </PanViewport>
      </View>
      <Row wraps gap="xs">
        <Button
          grows
          label={t("scan.pages.zoomOut")}
          disabled={zoom === 1}
          onPress={() => multiplyZoom(1 / ZOOM_STEP)}
        />
        <Button
          grows
          label={t("scan.pages.zoomIn")}
          disabled={zoom === MAX_ZOOM}
          onPress={() => multiplyZoom(ZOOM_STEP)}
        />
        {actions}
      </Row>
    </Column>
  )
}

const $frame = defineStyle(({ colors, radii }) => ({
  overflow: "hidden",
  borderRadius: radii.control,
  backgroundColor: colors.band,
}))

const $fill: ViewStyle = { flex: 1 }
