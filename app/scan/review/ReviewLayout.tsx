import { FormScrollView } from "@/components/KeyboardViews"
import { useColumnStyle } from "@/hooks/useColumnStyle"
import { useLayout } from "@/hooks/useLayout"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react"
import { Keyboard, ScrollView, View, type ViewStyle, useWindowDimensions } from "react-native"

// A browser's keyboard can leave an upright phone wider than it is high, but never this wide.
const MIN_LANDSCAPE_WIDTH = 480
const PINNED_HEIGHT_SHARE = 0.32
const PINNED_HEIGHT_SHARE_WITH_KEYBOARD = 0.14

interface ReviewLayoutProps {
  pages: ReactNode
  /** Where the ingredients start, as a fraction of the height of `pages`. It is scrolled into view. */
  startPosition: number
  children: ReactNode
}

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false)
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setIsVisible(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsVisible(false)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])
  return isVisible
}

/** The pages stay in view while the recipe scrolls: beside it, or above it where width is short. */
export function ReviewLayout({ pages, startPosition, children }: ReviewLayoutProps): ReactElement {
  const theme = useTheme()
  const columnStyle = useColumnStyle("wide")
  const { width, height } = useWindowDimensions()
  const { isWide, contentWidth } = useLayout()
  const isSideBySide = isWide || (width > height && contentWidth >= MIN_LANDSCAPE_WIDTH)
  const heightShare = useIsKeyboardVisible()
    ? PINNED_HEIGHT_SHARE_WITH_KEYBOARD
    : PINNED_HEIGHT_SHARE
  const pinnedStyle = [$pinned(theme), { maxHeight: height * heightShare }]
  const pagesRef = useRef<ScrollView>(null)

  function scrollToStart(_contentWidth: number, contentHeight: number): void {
    const titleClearance = (isSideBySide ? height : height * PINNED_HEIGHT_SHARE) / 4
    const offset = startPosition * contentHeight - titleClearance
    // A recipe that starts near the top is in view already.
    pagesRef.current?.scrollTo({ y: offset > titleClearance ? offset : 0, animated: false })
  }

  return (
    <View style={[columnStyle, $pane, isSideBySide && $sideBySide(theme)]}>
      <ScrollView
        ref={pagesRef}
        persistentScrollbar
        onContentSizeChange={scrollToStart}
        style={isSideBySide ? $pane : pinnedStyle}
        contentContainerStyle={$pages(theme)}
      >
        {pages}
      </ScrollView>
      <FormScrollView style={$pane} contentContainerStyle={$recipe(theme)}>
        {children}
      </FormScrollView>
    </View>
  )
}

const $pane: ViewStyle = { flex: 1 }

const $sideBySide = defineStyle(({ spacing }) => ({ flexDirection: "row", gap: spacing.md }))

const $pinned = defineStyle(({ colors }) => ({
  flexGrow: 0,
  flexShrink: 0,
  borderBottomWidth: 1,
  borderBottomColor: colors.outline,
}))

const $pages = defineStyle(({ spacing }) => ({ gap: spacing.xs, paddingBottom: spacing.xs }))

const $recipe = defineStyle(({ spacing }) => ({ gap: spacing.sm, paddingBottom: spacing.lg }))
