import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { useAppStore } from "@/hooks/useAppContext"
import { t } from "@/i18n"
import { formatTimerDuration } from "@/i18n/formatTimer"
import { type TimerRequest, getTimerId } from "@/kitchen/cooking/timer"
import { createTimerStore } from "@/stores/timerStore"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"

export function StartTimerButton({ request }: { request: TimerRequest }): ReactElement {
  const theme = useTheme()
  const startTimer = useAppStore(createTimerStore, (state) => state.startTimer)
  const isStarted = useAppStore(createTimerStore, (state) =>
    state.timers.some(({ id }) => id === getTimerId(request)),
  )
  const duration = formatTimerDuration(request.durationSeconds)
  return isStarted ? (
    <Row gap="xs" style={$started(theme)}>
      <Icon name="checkmark-circle" color="success" />
      <Text role="status" variant="bodyBold" color="success">
        {t("cooking.timers.running", { duration })}
      </Text>
    </Row>
  ) : (
    <Button
      icon="timer-outline"
      label={t("cooking.timers.start", { duration })}
      onPress={() => startTimer(request)}
    />
  )
}

const $started = defineStyle(({ colors, spacing, radii, controlHeight }) => ({
  justifyContent: "center",
  minHeight: controlHeight,
  padding: spacing.xs,
  borderRadius: radii.control,
  backgroundColor: colors.band,
}))
