import type { ReactElement } from "react"
import { ScrollView, type ScrollViewProps, type ViewStyle } from "react-native"

// A browser resizes the page for its keyboard and scrolls the focused field into view by itself.
export { View as KeyboardFooter, View as KeyboardInsetView } from "react-native"

/** Focusable, so that the arrow keys can scroll a screen that has no controls. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return <ScrollView tabIndex={0} style={$insetFocusRing} {...props} />
}

const $insetFocusRing: ViewStyle = { outlineOffset: -3 }
