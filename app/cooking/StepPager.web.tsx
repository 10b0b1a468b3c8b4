import { useReducedMotion } from "@/hooks/useReducedMotion"
import { TRANSITION_DURATION_MS } from "@/theme/metrics"
import { useIsFocused } from "@react-navigation/native"
import {
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
} from "react"
import type { StepPagerProps } from "./stepPagerProps"

const MIN_DRAG_DISTANCE = 16
const MIN_SWIPE_DISTANCE = 64
const ENTRY_DISTANCE = 48
const DIRECTIONS_BY_KEY: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1 }

/** One page at a time, turned by a swipe, a mouse drag or the arrow keys. */
export function StepPager(props: StepPagerProps): ReactElement {
  const { pageIndex, pageCount, renderPage, onPageChange } = props
  const isFocused = useIsFocused()
  const prefersReducedMotion = useReducedMotion()
  const page = useRef<HTMLDivElement>(null)
  const previousIndex = useRef(pageIndex)
  const dragStartX = useRef<number>(undefined)

  function turnPage(direction: number): void {
    const nextIndex = pageIndex + direction
    if (nextIndex >= 0 && nextIndex < pageCount) onPageChange(nextIndex)
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const direction = DIRECTIONS_BY_KEY[event.key]
    const isShortcut = event.altKey || event.ctrlKey || event.metaKey
    const isDialogOpen = document.querySelector("[aria-modal=true]") !== null
    if (direction && !event.repeat && !isShortcut && !isDialogOpen) turnPage(direction)
  })

  useEffect(() => {
    if (!isFocused) return
    document.addEventListener("keydown", handleKeyDown)
    return () => document.removeEventListener("keydown", handleKeyDown)
  }, [isFocused])

  useLayoutEffect(() => {
    const direction = Math.sign(pageIndex - previousIndex.current)
    previousIndex.current = pageIndex
    if (direction === 0 || prefersReducedMotion) return
    page.current?.animate(
      { translate: [`${direction * ENTRY_DISTANCE}px`, "0"] },
      { duration: TRANSITION_DURATION_MS, easing: "ease-out" },
    )
  }, [pageIndex, prefersReducedMotion])

  function getDragDistance({ clientX }: PointerEvent): number {
    return clientX - (dragStartX.current ?? clientX)
  }

  function startDrag({ isPrimary, button, clientX }: PointerEvent): void {
    // A second finger makes it a pinch.
    dragStartX.current = isPrimary && button === 0 ? clientX : undefined
  }

  function moveDrag(event: PointerEvent<HTMLElement>): void {
    const distance = getDragDistance(event)
    if (event.buttons === 0 || Math.abs(distance) < MIN_DRAG_DISTANCE) return
    // The capture also keeps a drag that began on a button from clicking it.
    event.currentTarget.setPointerCapture(event.pointerId)
    event.currentTarget.style.translate = `${distance}px`
  }

  function cancelDrag(event: PointerEvent<HTMLElement>): void {
    dragStartX.current = undefined
    event.currentTarget.style.translate = ""
  }

  function endDrag(event: PointerEvent<HTMLElement>): void {
    const distance = getDragDistance(event)
    cancelDrag(event)
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE) turnPage(-Math.sign(distance))
  }

  return (
    <div style={$viewport}>
      <div
        key={pageIndex}
        ref={page}
        onPointerDown={startDrag}
        onPointerMove={moveDrag}
        onPointerUp={endDrag}
        onPointerCancel={cancelDrag}
        style={$page}
      >
        {renderPage(pageIndex)}
      </div>
    </div>
  )
}

const $page: CSSProperties = { display: "flex", flex: 1, flexDirection: "column", minHeight: 0 }

const $viewport: CSSProperties = {
  ...$page,
  overflow: "hidden",
  userSelect: "none",
  WebkitUserSelect: "none",
}
