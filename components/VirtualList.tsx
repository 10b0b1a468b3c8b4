import { spacing } from "@/theme/metrics"
import { FlashList, type ListRenderItem } from "@shopify/flash-list"
import { type ReactElement, useCallback } from "react"
import type { VirtualListProps } from "./virtualListProps"

/** The scrollable content of a `Screen` that does not scroll itself. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const { items, getKey, renderItem, header, footer, columnCount, paddingHorizontal } = props
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => renderItem(item, index),
    [renderItem],
  )
  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal,
        paddingTop: spacing.xxs,
        paddingBottom: spacing.xl,
      }}
    />
  )
}
