import { useServices } from "@/hooks/useAppContext"
import { useEffect } from "react"

export function useAlarm(isRinging: boolean): void {
  const { alarm } = useServices()
  // For timers that were restored from storage, where no tap has prepared the alarm.
  useEffect(() => alarm.prepare(), [alarm])
  useEffect(() => {
    if (!isRinging) return
    alarm.start()
    return () => alarm.stop()
  }, [alarm, isRinging])
}
