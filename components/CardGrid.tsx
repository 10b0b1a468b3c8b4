import { useColumnStyle } from "@/hooks/useColumnStyle"
import { useLayout } from "@/hooks/useLayout"
import { useTheme } from "@/theme"
import { spacing } from "@/theme/metrics"
import { type ReactElement, useCallback } from "react"
import { View, type ViewStyle } from "react-native"
import { VirtualList } from "./VirtualList"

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
    (item: Item) => <View style={$cell}>{renderCard(item)}</View>,
    [renderCard],
  )
  return (
    <VirtualList
      items={items}
      columnCount={columnCount}
      getKey={getKey}
      renderItem={renderItem}
      header={<View style={$header}>{header}</View>}
      footer={items.length === 0 ? <View style={$cell}>{emptyView}</View> : undefined}
      paddingHorizontal={paddingHorizontal - spacing.xs}
    />
  )
}

const $header: ViewStyle = { paddingHorizontal: spacing.xs, paddingBottom: spacing.xxs }

const $cell: ViewStyle = { flexGrow: 1, padding: spacing.xs }
