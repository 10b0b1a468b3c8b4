import { useColumnStyle } from "@/hooks/useColumnStyle"
import { spacing } from "@/theme/metrics"
import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { VirtualList } from "./VirtualList"
import type { VirtualListProps } from "./virtualListProps"

/** A `VirtualList` at the width of the reading column. */
export function ReadingColumnList<Item>(
  props: Omit<VirtualListProps<Item>, "paddingHorizontal" | "columnCount">,
): ReactElement {
  const { header, footer } = props
  return (
    <VirtualList
      {...props}
      {...useColumnStyle("reading")}
      header={header && <View style={$header}>{header}</View>}
      footer={footer && <View style={$footer}>{footer}</View>}
    />
  )
}

const $header: ViewStyle = { paddingBottom: spacing.xs }

const $footer: ViewStyle = { paddingTop: spacing.md }
