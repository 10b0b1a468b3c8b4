import { type CSSProperties, type ReactElement, useLayoutEffect, useRef } from "react"
import type { PanViewportProps } from "./panViewportProps"

/** Scrolls in both directions. The browser's own pinch zoom applies. */
export function PanViewport({ label, contentSize, children }: PanViewportProps): ReactElement {
  const { width, height } = contentSize
  const viewportRef = useRef<HTMLDivElement>(null)
  // The viewport's top left corner, in fractions of the content's size.
  const offset = useRef({ x: 0, y: 0 })

  useLayoutEffect(() => {
    viewportRef.current?.scrollTo(offset.current.x * width, offset.current.y * height)
  }, [width, height])

  return (
    <div
      ref={viewportRef}
      role="group"
      aria-label={label}
      tabIndex={0}
      onScroll={({ currentTarget: { scrollLeft, scrollTop } }) => {
        offset.current = { x: scrollLeft / width, y: scrollTop / height }
      }}
      style={$viewport}
    >
      <div style={{ ...$content, width, height }}>{children}</div>
    </div>
  )
}

const $viewport: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  overflow: "auto",
  outlineOffset: -3,
}

const $content: CSSProperties = { position: "relative", flex: "none", margin: "auto" }
