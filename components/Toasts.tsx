import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Toast, { type ToastConfig } from "react-native-toast-message"
import { Row } from "./Flex"
import { Icon } from "./Icon"
import { LiveText } from "./LiveText"

const TOAST_DURATION_MS = 4000
const FOOTER_CLEARANCE = 120

/** A brief confirmation. Errors and Undo use `useNotices`, and stay until dismissed. */
export function showToast(message: string): void {
  Toast.show({ text1: message })
}

function ToastContent({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" style={$toast(useTheme())}>
      <Icon name="checkmark-circle" color="page" />
      <LiveText color="page">{message}</LiveText>
    </Row>
  )
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => (isVisible && text1 ? <ToastContent message={text1} /> : null),
}

export function ToastOutlet(): ReactElement {
  return (
    <View role="status" style={[StyleSheet.absoluteFill, $outlet(useTheme())]}>
      <Toast
        config={toastConfig}
        position="bottom"
        bottomOffset={FOOTER_CLEARANCE}
        visibilityTime={TOAST_DURATION_MS}
        swipeable={false}
      />
    </View>
  )
}

const $outlet = defineStyle(() => ({ overflow: "hidden", pointerEvents: "none" }))

const $toast = defineStyle(({ colors, spacing, radii }) => ({
  maxWidth: "90%",
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
  borderRadius: radii.card,
  backgroundColor: colors.text,
  pointerEvents: "none",
}))
