import { Row } from "@/components/Flex"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { useLayout } from "@/hooks/useLayout"
import { t } from "@/i18n"
import { formatCountdown } from "@/i18n/formatTimer"
import { shortenTitle } from "@/kitchen/cooking/shortenTitle"
import { type CookingTimer, getRemainingSeconds } from "@/kitchen/cooking/timer"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { Countdown } from "./Countdown"

const SINGLE_LINE_CELL_WIDTH = 300

interface CountdownStripProps {
  timers: CookingTimer[]
  currentTime: number
  onPress: () => void
}

export function CountdownStrip({
  timers,
  currentTime,
  onPress,
}: CountdownStripProps): ReactElement {
  const theme = useTheme()
  const isSingleLine = useLayout().contentWidth / timers.length >= SINGLE_LINE_CELL_WIDTH
  return (
    <Row wraps gap="xxxs" style={$strip(theme)}>
      {timers.map((timer) => {
        const seconds = getRemainingSeconds(timer, currentTime)
        const label = t("cooking.timers.summary", {
          title: timer.title,
          countdown: formatCountdown(seconds),
        })
        return (
          <Touchable key={timer.id} aria-label={label} onPress={onPress} style={$cell(theme)}>
            <View aria-hidden style={isSingleLine ? $line(theme) : $stack}>
              {isSingleLine && <Icon name="timer-outline" />}
              <Text variant={isSingleLine ? "body" : "small"} numberOfLines={1}>
                {isSingleLine ? timer.title : shortenTitle(timer.title)}
              </Text>
              <Countdown variant={isSingleLine ? "amount" : "bodyBold"} seconds={seconds} />
            </View>
          </Touchable>
        )
      })}
    </Row>
  )
}

const $strip = defineStyle(({ colors }) => ({ backgroundColor: colors.page }))

const $cell = defineStyle(({ colors, spacing, controlHeight }) => ({
  flexGrow: 1,
  flexBasis: 100,
  justifyContent: "center",
  minHeight: controlHeight,
  paddingHorizontal: spacing.xs,
  paddingVertical: spacing.xxxs,
  backgroundColor: colors.band,
}))

const $line = defineStyle(({ spacing }) => ({
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  gap: spacing.xs,
}))

const $stack: ViewStyle = { alignItems: "center" }
