import { type ReactElement, useEffect } from "react"
import { AccessibilityInfo, Platform } from "react-native"
import { Text, type TextProps } from "./Text"

/** Text that screen readers announce when it appears or changes. */
export function LiveText({ children, ...rest }: TextProps & { children: string }): ReactElement {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(children)
  }, [children])
  return (
    <Text aria-live="polite" {...rest}>
      {children}
    </Text>
  )
}
