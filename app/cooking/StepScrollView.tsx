import { Button } from "@/components/Button"
import { useReducedMotion } from "@/hooks/useReducedMotion"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, type ReactNode, useRef, useState } from "react"
import { Platform, ScrollView, View, type ViewStyle } from "react-native"
import { ToolbarTheme } from "./cookThemes"
import { $cookColumn } from "./cookLayout"

/** Of the height above the button. The overlap repeats the line that the button cut. */
const SCROLL_FRACTION = 0.8
const BOTTOM_PADDING = 32
/** In a shorter viewport, as on a phone in landscape, the button would cover most of the step. */
const MIN_VIEWPORT_HEIGHT_FOR_BUTTON = 240

/** Scrolls a long step, with a button for as long as some of it is out of view below. */
export function StepScrollView({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme()
  const prefersReducedMotion = useReducedMotion()
  const scrollView = useRef<ScrollView>(null)
  const [viewportHeight, setViewportHeight] = useState(Infinity)
  const [contentHeight, setContentHeight] = useState(0)
  const [scrollOffset, setScrollOffset] = useState(0)
  const hasContentBelow = contentHeight - scrollOffset - viewportHeight > BOTTOM_PADDING

  function scrollDown(): void {
    const visibleHeight = viewportHeight - theme.controlHeight
    const y = scrollOffset + visibleHeight * SCROLL_FRACTION
    scrollView.current?.scrollTo({ y, animated: !prefersReducedMotion })
  }

  return (
    <View style={$container}>
      <ScrollView
        ref={scrollView}
        {...Platform.select({ web: { tabIndex: 0 as const, style: $browserScrolling } })}
        contentContainerStyle={[$cookColumn(theme), $content(theme)]}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {hasContentBelow && viewportHeight >= MIN_VIEWPORT_HEIGHT_FOR_BUTTON && (
        <ToolbarTheme>
          <Button
            variant="plain"
            icon="arrow-down"
            label={t("cooking.moreBelow")}
            onPress={scrollDown}
            style={$scrollButton(theme)}
          />
        </ToolbarTheme>
      )}
    </View>
  )
}

const $container: ViewStyle = { flex: 1 }

/** Leaves horizontal swipes to the pager. */
const $browserScrolling: ViewStyle = { touchAction: "pan-y pinch-zoom" }

const $content = defineStyle(({ spacing }) => ({
  gap: spacing.md,
  paddingTop: spacing.md,
  paddingBottom: BOTTOM_PADDING,
}))

const $scrollButton = defineStyle(({ colors }) => ({
  position: "absolute",
  bottom: 0,
  width: "100%",
  borderRadius: 0,
  backgroundColor: colors.band,
}))
