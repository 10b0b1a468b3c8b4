import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler"
import type { PanViewportProps } from "./panViewportProps"

/** Keeps the viewport inside the content, or centres content that is smaller than the viewport. */
function clampOffset(offset: number, viewportLength: number, contentLength: number): number {
  const maxOffset = 1 - viewportLength / contentLength
  return maxOffset < 0 ? maxOffset / 2 : Math.min(Math.max(offset, 0), maxOffset)
}

/** Shows part of content that can be dragged in any direction and pinched. */
export function PanViewport(props: PanViewportProps): ReactElement {
  const { label, viewportSize, contentSize, onPinch, children } = props
  const { width, height } = contentSize
  // The viewport's top left corner, in fractions of the content's size.
  const [offset, setOffset] = useState({ x: 0, y: 0 })

  function moveViewport(distanceX: number, distanceY: number): void {
    setOffset(({ x, y }) => ({
      x: clampOffset(x, viewportSize.width, width) + distanceX / width,
      y: clampOffset(y, viewportSize.height, height) + distanceY / height,
    }))
  }

  const panGesture = Gesture.Pan()
    .enabled(width > viewportSize.width + 1 || height > viewportSize.height + 1)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => moveViewport(-changeX, -changeY))
  const pinchGesture = Gesture.Pinch()
    .withTestId("page-pinch")
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalShift = 1 - 1 / onPinch(scaleChange)
      moveViewport(focalX * focalShift, focalY * focalShift)
    })

  const left = -clampOffset(offset.x, viewportSize.width, width) * width
  const top = -clampOffset(offset.y, viewportSize.height, height) * height
  return (
    // On Android a modal is a separate window, which needs its own gesture root.
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
        <View aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
          <View style={{ position: "absolute", left, top, width, height }}>{children}</View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}
