import { defineStyle, useTheme } from "@/theme"
import type { ReactElement, ReactNode } from "react"
import { Modal, Pressable, StyleSheet } from "react-native"

export interface OverlayProps {
  /** The accessible name. */
  label: string
  onClose: () => void
  children: ReactNode
}

/** A modal layer. A tap on the backdrop, Escape and Android's Back button all call `onClose`. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const theme = useTheme()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      {/* Last, so that a browser's focus trap starts on the content. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, $backdrop(theme)]}
      />
    </Modal>
  )
}

const $backdrop = defineStyle(({ colors }) => ({ zIndex: -1, backgroundColor: colors.backdrop }))
