import { useTheme } from "@/theme"
import { SIDEBAR_BREAKPOINT, SIDEBAR_WIDTH } from "@/theme/metrics"
import { useWindowDimensions } from "react-native"

const TWO_COLUMN_WIDTH = 760
const COMPACT_WIDTH = 290

export interface Layout {
  hasSidebar: boolean
  sidebarWidth: number
  /** The width beside the sidebar. */
  contentWidth: number
  /** Two reading columns fit side by side at the current text size. */
  isWide: boolean
  /** Few words fit on a line: stack what would share a row, and drop decoration. */
  isCompact: boolean
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions()
  const { textScale } = useTheme()
  const hasSidebar = width >= SIDEBAR_BREAKPOINT
  const sidebarWidth = Math.round(SIDEBAR_WIDTH + 50 * (textScale - 1))
  const contentWidth = hasSidebar ? width - sidebarWidth : width
  return {
    hasSidebar,
    sidebarWidth,
    contentWidth,
    isWide: contentWidth >= TWO_COLUMN_WIDTH * Math.sqrt(textScale),
    isCompact: contentWidth < COMPACT_WIDTH * textScale,
  }
}
