import type { ReactElement } from "react"

export interface VirtualListProps<Item> {
  items: readonly Item[]
  getKey: (item: Item, index: number) => string
  /** Cells are reused for other items, so they must hold no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement
  header?: ReactElement
  footer?: ReactElement
  columnCount?: number
  paddingHorizontal: number
}
