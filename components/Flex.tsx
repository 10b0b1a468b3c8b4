import { type SpacingName, spacing } from "@/theme/metrics"
import type { ReactElement } from "react"
import { View, type ViewProps, type ViewStyle } from "react-native"

interface FlexProps extends ViewProps {
  gap?: SpacingName
  /** Takes the remaining space of its parent. */
  fills?: boolean
}

export function Column({ gap = "md", fills, style, ...rest }: FlexProps): ReactElement {
  return <View {...rest} style={[{ gap: spacing[gap] }, fills && $fill, style]} />
}

/** Children are centred vertically. With `wraps`, those that do not fit move to another line. */
export function Row(props: FlexProps & { wraps?: boolean }): ReactElement {
  const { gap = "sm", wraps, style, ...rest } = props
  return <Column {...rest} gap={gap} style={[$row, wraps && $wrap, style]} />
}

const $fill: ViewStyle = { flex: 1 }

const $row: ViewStyle = { flexDirection: "row", alignItems: "center" }

const $wrap: ViewStyle = { flexWrap: "wrap" }
