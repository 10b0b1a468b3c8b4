import { Text, type TextProps } from "@/components/Text"
import { formatCountdown } from "@/i18n/formatTimer"
import type { ReactElement } from "react"
import type { TextStyle } from "react-native"

export function Countdown({
  seconds,
  variant,
}: { seconds: number } & Pick<TextProps, "variant">): ReactElement {
  return (
    <Text variant={variant} color="accent" style={$digits}>
      {formatCountdown(seconds)}
    </Text>
  )
}

const $digits: TextStyle = { flexShrink: 0, fontVariant: ["tabular-nums"] }
