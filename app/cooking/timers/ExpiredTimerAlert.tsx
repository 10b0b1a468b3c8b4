import { Column, Row } from "@/components/Flex"
import { Icon } from "@/components/Icon"
import { LiveText } from "@/components/LiveText"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import { formatDuration } from "@/i18n/formatDuration"
import { formatTimerOrigin } from "@/i18n/formatTimer"
import type { CookingTimer } from "@/kitchen/cooking/timer"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"
import { TimerActions } from "./TimerActions"

interface ExpiredTimerAlertProps {
  timer: CookingTimer
  currentTime: number
}

export function ExpiredTimerAlert({ timer, currentTime }: ExpiredTimerAlertProps): ReactElement {
  const theme = useTheme()
  const overdueMinutes = Math.floor((currentTime - timer.endTime) / 60_000)
  return (
    <Row wraps gap="xs" style={$alert(theme)}>
      <Row style={$message}>
        <Icon name="alarm" color="warning" scale={1.4} />
        <Column fills gap="xxxs">
          <LiveText role="alert" variant="bodyBold" color="warning" numberOfLines={2}>
            {t("cooking.timers.expired", { title: timer.title })}
          </LiveText>
          <Text variant="small" color="warning">
            {overdueMinutes > 0
              ? t("cooking.timers.overdue", {
                  stepNumber: timer.stepIndex + 1,
                  duration: formatDuration(overdueMinutes),
                })
              : formatTimerOrigin(timer)}
          </Text>
        </Column>
      </Row>
      <TimerActions timer={timer} />
    </Row>
  )
}

const $alert = defineStyle(({ colors, spacing }) => ({
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
  backgroundColor: colors.warningSurface,
}))

const $message: ViewStyle = { flexGrow: 8, flexShrink: 1, flexBasis: 300 }
