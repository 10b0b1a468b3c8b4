import { useColumnStyle } from "@/hooks/useColumnStyle"
import { spacing } from "@/theme/metrics"
import { FlashList, type FlashListProps } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { Platform } from "react-native"

/** A virtualised list for a `Screen` that does not scroll itself. */
export function ReadingColumnList<Item>(props: FlashListProps<Item>): ReactElement {
  const columnStyle = useColumnStyle("reading")
  return (
    <FlashList
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      ListHeaderComponentStyle={{ paddingTop: spacing.xxs, paddingBottom: spacing.xs }}
      contentContainerStyle={{ ...columnStyle, paddingBottom: spacing.xl }}
      {...props}
    />
  )
}
