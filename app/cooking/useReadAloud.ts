import { useServices } from "@/hooks/useAppContext"
import { useSetting } from "@/hooks/useSettings"
import { annotateTemperatures } from "@/kitchen/amounts/convertMeasures"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"

export interface ReadAloudControls {
  isEnabled: boolean
  setIsEnabled(isEnabled: boolean): void
}

/**
 * While enabled, speaks `stepText` each time that it changes. Returns undefined where there is no
 * text, or the device has no local voice.
 */
export function useReadAloud(stepText: string | undefined): ReadAloudControls | undefined {
  const { speech } = useServices()
  const measurementSystem = useSetting("measurementSystem")
  const isFocused = useIsFocused()
  const [voiceId, setVoiceId] = useState<string>()
  const [isEnabled, setIsEnabled] = useState(false)

  useEffect(() => {
    speech.findLocalVoice().then(setVoiceId, console.error)
  }, [speech])

  useEffect(() => {
    if (!isEnabled || !isFocused || !voiceId || !stepText) return
    speech.speak(annotateTemperatures(stepText, measurementSystem), voiceId)
    return () => speech.stop()
  }, [isEnabled, isFocused, measurementSystem, speech, stepText, voiceId])

  return voiceId && stepText ? { isEnabled, setIsEnabled } : undefined
}
