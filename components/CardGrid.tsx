import { useColumnStyle } from "@/hooks/useColumnStyle"
import { useLayout } from "@/hooks/useLayout"
import { useTheme } from "@/theme"
import { spacing } from "@/theme/metrics"
import { FlashList } from "@shopify/flash-list"
import { type ReactElement, useCallback } from "react"
import { View, type ViewStyle } from "react-native"

const MIN_CARD_WIDTH = 380

interface CardGridProps<Item> {
  items: readonly Item[]
  getKey: (item: Item) => string
  /** Keep its identity stable, or every visible card renders again with each change. */
  renderCard: (item: Item) => ReactElement
  header: ReactElement
  emptyView?: ReactElement
}

/** A virtualised grid of one to three columns, for a wide `Screen` that does not scroll itself. */
export function CardGrid<Item>(props: CardGridProps<Item>): ReactElement {
  const { items, getKey, renderCard, header, emptyView } = props
  const { textScale } = useTheme()
  const { paddingHorizontal } = useColumnStyle("wide")
  const gridWidth = useLayout().contentWidth - 2 * paddingHorizontal
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_CARD_WIDTH * Math.sqrt(textScale))))
  const renderItem = useCallback(
    ({ item }: { item: Item }) => <View style={$cell}>{renderCard(item)}</View>,
    [renderCard],
  )
  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={$header}
      ListEmptyComponent={<View style={$cell}>{emptyView}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: paddingHorizontal - spacing.xs,
        paddingBottom: spacing.xl,
      }}
    />
  )
}

const $header: ViewStyle = { paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs }

const $cell: ViewStyle = { flexGrow: 1, padding: spacing.xs }
