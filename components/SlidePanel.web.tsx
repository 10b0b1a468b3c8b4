import { TRANSITION_DURATION_MS } from "@/theme/metrics"
import { type ReactElement, useCallback } from "react"
import { View } from "react-native"
import { Overlay } from "./Overlay"
import { $panelPositions, type SlidePanelProps, SlidePanelSurface } from "./SlidePanelSurface"

/** Uses the Web Animations API, which keeps Reanimated out of the browser bundle. */
export function SlidePanel({ edge, label, onClose, children }: SlidePanelProps): ReactElement {
  const animateEntry = useCallback(
    (view: unknown) => {
      if (!(view instanceof HTMLElement)) return
      if (matchMedia("(prefers-reduced-motion: reduce)").matches) return
      view.animate(
        { transform: [edge === "left" ? "translateX(-100%)" : "translateY(100%)", "none"] },
        { duration: TRANSITION_DURATION_MS, easing: "ease-out" },
      )
    },
    [edge],
  )
  return (
    <Overlay label={label} onClose={onClose}>
      <View ref={animateEntry} style={$panelPositions[edge]}>
        <SlidePanelSurface edge={edge}>{children}</SlidePanelSurface>
      </View>
    </Overlay>
  )
}
