import { useReducedMotion } from "@/hooks/useReducedMotion"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { View, type ViewStyle } from "react-native"
import PagerView from "react-native-pager-view"
import type { StepPagerProps } from "./stepPagerProps"

export function StepPager(props: StepPagerProps): ReactElement {
  const { pageIndex, pageCount, renderPage, onPageChange } = props
  const prefersReducedMotion = useReducedMotion()
  const [initialIndex] = useState(pageIndex)
  const pager = useRef<PagerView>(null)
  /** The page that the native view shows or is moving to. */
  const nativeIndex = useRef(pageIndex)
  const isCommandPending = useRef(false)

  useEffect(() => {
    if (nativeIndex.current === pageIndex) return
    nativeIndex.current = pageIndex
    isCommandPending.current = true
    if (prefersReducedMotion) pager.current?.setPageWithoutAnimation(pageIndex)
    else pager.current?.setPage(pageIndex)
  }, [pageIndex, prefersReducedMotion])

  // The event also follows each `setPage`, and after two quick taps the first one arrives late.
  function handlePageSelected(position: number): void {
    if (position === nativeIndex.current) {
      isCommandPending.current = false
    } else if (!isCommandPending.current) {
      nativeIndex.current = position
      onPageChange(position)
    }
  }

  return (
    <PagerView
      ref={pager}
      initialPage={initialIndex}
      onPageSelected={({ nativeEvent }) => handlePageSelected(nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === "dragging") isCommandPending.current = false
      }}
      style={$pager}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} collapsable={false} aria-hidden={index !== pageIndex}>
          {Math.abs(index - pageIndex) <= 1 && renderPage(index)}
        </View>
      ))}
    </PagerView>
  )
}

const $pager: ViewStyle = { flex: 1 }
