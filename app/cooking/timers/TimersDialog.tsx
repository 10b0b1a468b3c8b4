import { Button } from "@/components/Button"
import { Dialog } from "@/components/Dialog"
import { Column, Row } from "@/components/Flex"
import { Separator } from "@/components/Panel"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import { formatTimerOrigin } from "@/i18n/formatTimer"
import { type CookingTimer, getRemainingSeconds } from "@/kitchen/cooking/timer"
import { Fragment, type ReactElement } from "react"
import type { ViewStyle } from "react-native"
import { Countdown } from "./Countdown"
import { TimerActions } from "./TimerActions"

interface TimersDialogProps {
  timers: CookingTimer[]
  currentTime: number
  onClose: () => void
}

export function TimersDialog({ timers, currentTime, onClose }: TimersDialogProps): ReactElement {
  return (
    <Dialog title={t("cooking.timers.heading")} onClose={onClose}>
      {timers.map((timer) => (
        <Fragment key={timer.id}>
          <Column gap="xxs">
            <Row wraps gap="xxs" style={$summary}>
              <Text variant="bodyBold">{timer.title}</Text>
              <Countdown variant="amount" seconds={getRemainingSeconds(timer, currentTime)} />
            </Row>
            <Text variant="small" color="textMuted">
              {formatTimerOrigin(timer)}
            </Text>
            <TimerActions timer={timer} />
          </Column>
          <Separator />
        </Fragment>
      ))}
      <Button variant="primary" label={t("common.close")} onPress={onClose} />
    </Dialog>
  )
}

const $summary: ViewStyle = { justifyContent: "space-between" }
