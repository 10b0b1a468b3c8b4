import { useFocusEffect } from "@react-navigation/native"
import { type ReactElement, useCallback, useId } from "react"
import { Platform } from "react-native"
import { Text, type TextProps } from "./Text"

/** In a browser it also names the tab, and takes the focus that the previous screen gave up. */
export function ScreenTitle({ title, ...rest }: { title: string } & TextProps): ReactElement {
  const elementId = useId()
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "web") return
      document.title = `${title} · Butterdish`
      const { activeElement, body } = document
      if (activeElement === body || !activeElement?.checkVisibility({ visibilityProperty: true })) {
        document.getElementById(elementId)?.focus({ preventScroll: true })
      }
    }, [elementId, title]),
  )
  return (
    <Text id={elementId} variant="title" headingLevel={1} tabIndex={-1} {...rest}>
      {title}
    </Text>
  )
}
