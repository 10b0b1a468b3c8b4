import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { useAppStore } from "@/hooks/useAppContext"
import { t } from "@/i18n"
import { type CookingTimer, isTimerExpired } from "@/kitchen/cooking/timer"
import { createTimerStore } from "@/stores/timerStore"
import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

export function TimerActions({ timer }: { timer: CookingTimer }): ReactElement {
  const isExpired = useAppStore(createTimerStore, (state) =>
    isTimerExpired(timer, state.currentTime),
  )
  const extendTimer = useAppStore(createTimerStore, (state) => state.extendTimer)
  const removeTimer = useAppStore(createTimerStore, (state) => state.removeTimer)
  return (
    <Row wraps gap="xs" role="group" aria-label={timer.title} style={$actions}>
      <Button grows label={t("cooking.timers.extend")} onPress={() => extendTimer(timer)} />
      <Button
        grows
        variant={isExpired ? "primary" : "secondary"}
        label={t(isExpired ? "cooking.timers.dismiss" : "cooking.timers.cancel")}
        onPress={() => removeTimer(timer.id)}
        style={$removeButton}
      />
    </Row>
  )
}

const $actions: ViewStyle = { flexGrow: 1, maxWidth: "100%" }

const $removeButton: ViewStyle = { minWidth: 112 }
