import { useAppStore } from "@/hooks/useAppContext"
import { isTimerExpired } from "@/kitchen/cooking/timer"
import { createTimerStore } from "@/stores/timerStore"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, useState } from "react"
import { ScrollView } from "react-native"
import { ToolbarTheme } from "./cookThemes"
import { CountdownStrip } from "./timers/CountdownStrip"
import { ExpiredTimerAlert } from "./timers/ExpiredTimerAlert"
import { TimersDialog } from "./timers/TimersDialog"
import { useAlarm } from "./timers/useAlarm"
import { useTimerClock } from "./timers/useTimerClock"

function ActiveTimers(): ReactElement {
  const theme = useTheme()
  const timers = useAppStore(createTimerStore, (state) => state.timers)
  const currentTime = useTimerClock()
  const expiredTimers = timers.filter((timer) => isTimerExpired(timer, currentTime))
  const runningTimers = timers.filter((timer) => !isTimerExpired(timer, currentTime))
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  useAlarm(expiredTimers.length > 0)

  return (
    <>
      <ScrollView style={$bar(theme)} alwaysBounceVertical={false}>
        <ToolbarTheme>
          <CountdownStrip
            timers={runningTimers}
            currentTime={currentTime}
            onPress={() => setIsDialogOpen(true)}
          />
          {expiredTimers.map((timer) => (
            <ExpiredTimerAlert key={timer.id} timer={timer} currentTime={currentTime} />
          ))}
        </ToolbarTheme>
      </ScrollView>
      {isDialogOpen && (
        <TimersDialog
          timers={timers}
          currentTime={currentTime}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}

/** Stands above every screen while there is a timer. */
export function TimerBar(): ReactElement | null {
  const hasTimers = useAppStore(createTimerStore, (state) => state.timers.length > 0)
  return hasTimers ? <ActiveTimers /> : null
}

const $bar = defineStyle(({ colors }) => ({
  flexGrow: 0,
  maxHeight: "50%",
  borderBottomWidth: 1,
  borderBottomColor: colors.hairline,
  backgroundColor: colors.band,
}))
