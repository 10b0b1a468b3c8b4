import { spacing } from "@/theme/metrics"
import { useVirtualizer } from "@tanstack/react-virtual"
import { type CSSProperties, Fragment, type ReactElement, useState } from "react"
import { View } from "react-native"
import type { VirtualListProps } from "./virtualListProps"

const ESTIMATED_ROW_HEIGHT = 150

interface RowsProps<Item> extends VirtualListProps<Item> {
  scrollElement: HTMLElement
  headerHeight: number
}

function VirtualRows<Item>(props: RowsProps<Item>): ReactElement {
  const { items, renderItem, columnCount = 1, scrollElement, headerHeight } = props
  const virtualizer = useVirtualizer({
    count: Math.ceil(items.length / columnCount),
    getScrollElement: () => scrollElement,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    scrollMargin: headerHeight,
    overscan: 2,
    useFlushSync: false,
  })
  const rows = virtualizer.getVirtualItems()
  const paddingTop = rows.length > 0 ? rows[0].start - headerHeight : 0
  const rowStyle = {
    display: "grid",
    gridTemplateColumns: `repeat(${columnCount}, minmax(0, 1fr))`,
  }

  return (
    <div style={{ boxSizing: "border-box", minHeight: virtualizer.getTotalSize(), paddingTop }}>
      {rows.map(({ index: rowIndex }) => {
        const firstIndex = rowIndex * columnCount
        return (
          <div
            key={rowIndex}
            ref={virtualizer.measureElement}
            data-index={rowIndex}
            style={rowStyle}
          >
            {items.slice(firstIndex, firstIndex + columnCount).map((item, columnIndex) => (
              <Fragment key={columnIndex}>{renderItem(item, firstIndex + columnIndex)}</Fragment>
            ))}
          </div>
        )
      })}
    </div>
  )
}

/**
 * Keeps its rows in document order, which the Tab key and screen readers follow. FlashList
 * positions recycled cells out of that order.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const [scrollElement, setScrollElement] = useState<HTMLElement | null>(null)
  const [headerHeight, setHeaderHeight] = useState(0)
  return (
    <div
      ref={setScrollElement}
      tabIndex={0}
      style={{ ...$viewport, paddingInline: props.paddingHorizontal }}
    >
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {props.header}
      </View>
      {scrollElement && (
        <VirtualRows {...props} scrollElement={scrollElement} headerHeight={headerHeight} />
      )}
      <View>{props.footer}</View>
    </div>
  )
}

const $viewport: CSSProperties = {
  flex: 1,
  contain: "strict",
  overflowAnchor: "none",
  overflowY: "auto",
  paddingTop: spacing.xxs,
  paddingBottom: spacing.xl,
  outlineOffset: -3,
  willChange: "scroll-position",
}
