import { t } from "@/i18n"
import type { PageRegion } from "@/kitchen/recipe/draft"
import { padRegion } from "@/kitchen/scan/regions"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, useState } from "react"
import { ScrollView, View } from "react-native"
import { DEFAULT_ASPECT_RATIO, PageImage } from "./PageImage"
import { useMeasuredSize } from "./useMeasuredSize"

// In fractions of the page. An amount that went undetected lies to the left of its line's region.
const STRIP_PADDING = { x: 0.05, y: 0.008 }
const MIN_STRIP_HEIGHT = 40
const MAX_STRIP_HEIGHT = 110

interface PageStripProps {
  imageRef: string
  region: PageRegion
}

/** One line of a page, enlarged. A long line scrolls sideways rather than shrinks. */
export function PageStrip({ imageRef, region }: PageStripProps): ReactElement {
  const theme = useTheme()
  const [availableSize, onLayout] = useMeasuredSize()
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO)
  const strip = padRegion(region, STRIP_PADDING)
  const fittedHeight = (availableSize.width * strip.height) / (strip.width * aspectRatio)
  const minHeight = MIN_STRIP_HEIGHT * theme.textScale
  const stripHeight = Math.max(minHeight, Math.min(Math.floor(fittedHeight), MAX_STRIP_HEIGHT))
  const height = stripHeight / strip.height
  const width = height * aspectRatio
  const pagePosition = { left: -strip.x * width, top: -strip.y * height, width, height }

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      role="img"
      aria-label={t("scan.doubtful.strip")}
      tabIndex={0}
      onLayout={onLayout}
    >
      <View style={[$strip(theme), { width: strip.width * width, height: stripHeight }]}>
        <View style={{ position: "absolute", ...pagePosition }}>
          <PageImage imageRef={imageRef} onAspectRatio={setAspectRatio} />
        </View>
      </View>
    </ScrollView>
  )
}

const $strip = defineStyle(({ colors, radii }) => ({
  overflow: "hidden",
  borderRadius: radii.control,
  backgroundColor: colors.band,
}))
