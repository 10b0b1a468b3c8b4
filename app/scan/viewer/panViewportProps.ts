import type { ReactNode } from "react"
import type { Size } from "./useMeasuredSize"

export interface PanViewportProps {
  label: string
  viewportSize: Size
  contentSize: Size
  /** Multiplies the zoom by `factor`, and returns the factor that the zoom limits allowed. */
  onPinch: (factor: number) => number
  children: ReactNode
}
