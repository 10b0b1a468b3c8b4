import { Chip } from "@/components/Chip"
import { useReducedMotion } from "@/hooks/useReducedMotion"
import { t } from "@/i18n"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, type ReactNode, useRef, useState } from "react"
import { Platform, ScrollView, View, type ViewStyle } from "react-native"
import { ToolbarTheme } from "./ToolbarTheme"
import { $cookColumn } from "./cookLayout"

/** Less than the whole viewport, so that the lines that the button covered come into view. */
const SCROLL_FRACTION = 0.65
const BOTTOM_PADDING = 32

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
    const y = scrollOffset + viewportHeight * SCROLL_FRACTION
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
      {hasContentBelow && (
        <View style={$scrollButton(theme)}>
          <ToolbarTheme>
            <Chip
              icon="arrow-down"
              label={t("cooking.moreBelow")}
              aria-label={t("cooking.moreBelowLabel")}
              onPress={scrollDown}
            />
          </ToolbarTheme>
        </View>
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

const $scrollButton = defineStyle((theme) => ({
  ...$cookColumn(theme),
  position: "absolute",
  bottom: theme.spacing.xs,
  alignItems: "flex-end",
  pointerEvents: "box-none",
}))
