import { TRANSITION_DURATION_MS } from "@/theme/metrics"
import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler"
import Animated, { SlideInDown, SlideInLeft } from "react-native-reanimated"
import { Overlay } from "./Overlay"
import { $panelPositions, type SlidePanelProps, SlidePanelSurface } from "./SlidePanelSurface"

/** A drawer or bottom sheet, open while it is mounted. A fling towards its edge closes it. */
export function SlidePanel({ edge, label, onClose, children }: SlidePanelProps): ReactElement {
  const animation = edge === "left" ? SlideInLeft : SlideInDown
  const closeGesture = Gesture.Fling()
    .direction(edge === "left" ? Directions.LEFT : Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose())
  return (
    <Overlay label={label} onClose={onClose}>
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={$gestureRoot}>
        <GestureDetector gesture={closeGesture}>
          <Animated.View
            entering={animation.duration(TRANSITION_DURATION_MS)}
            style={$panelPositions[edge]}
          >
            <SlidePanelSurface edge={edge}>{children}</SlidePanelSurface>
          </Animated.View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Overlay>
  )
}

const $gestureRoot: ViewStyle = { flex: 1, pointerEvents: "box-none" }
