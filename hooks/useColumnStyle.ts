import { READING_COLUMN_WIDTH, WIDE_COLUMN_WIDTH, spacing } from "@/theme/metrics"
import { useMemo } from "react"
import { useLayout } from "./useLayout"

export type ColumnWidth = "reading" | "wide"

/** Centres a screen's content with padding, so that the scrollable area keeps the full width. */
export function useColumnStyle(width: ColumnWidth): { paddingHorizontal: number } {
  const { contentWidth, hasSidebar } = useLayout()
  const maxWidth = width === "reading" ? READING_COLUMN_WIDTH : WIDE_COLUMN_WIDTH
  const gutter = hasSidebar ? spacing.xl : spacing.md
  const paddingHorizontal = Math.max(gutter, Math.floor((contentWidth - maxWidth) / 2))
  return useMemo(() => ({ paddingHorizontal }), [paddingHorizontal])
}
