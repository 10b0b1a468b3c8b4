import { useState } from "react"
import type { LayoutChangeEvent } from "react-native"

export interface Size {
  width: number
  height: number
}

/** The size of the view that is given `onLayout`. It is zero until the first layout. */
export function useMeasuredSize(): [size: Size, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 })
  return [size, (event) => setSize(event.nativeEvent.layout)]
}
