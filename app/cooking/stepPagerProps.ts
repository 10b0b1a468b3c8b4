import type { ReactNode } from "react"

export interface StepPagerProps {
  pageIndex: number
  pageCount: number
  renderPage: (pageIndex: number) => ReactNode
  /** Called for a swipe or a key, never for a change of `pageIndex`. */
  onPageChange: (pageIndex: number) => void
}
