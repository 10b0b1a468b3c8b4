import type { ConfirmationRequest } from "@/stores/confirmationStore"
import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useCallback, useEffect, useRef } from "react"
import { Platform } from "react-native"
import { useConfirmation } from "./useNotices"

/**
 * While `isActive`, asks before the screen is left by any route. Call the returned function before
 * a navigation that needs no question, such as the one after a save.
 */
export function useLeaveGuard(
  isActive: boolean,
  request: ConfirmationRequest,
  onLeave?: () => Promise<void>,
): () => void {
  const navigation = useNavigation()
  const requestConfirmation = useConfirmation()
  const isReleased = useRef(false)

  usePreventRemove(isActive, async ({ data }) => {
    if (!isReleased.current) {
      if (!(await requestConfirmation(request))) return
      await onLeave?.()
    }
    navigation.dispatch(data.action)
  })

  useEffect(() => {
    if (Platform.OS !== "web" || !isActive) return
    const requestBrowserPrompt = (event: Event): void => event.preventDefault()
    window.addEventListener("beforeunload", requestBrowserPrompt)
    return () => window.removeEventListener("beforeunload", requestBrowserPrompt)
  }, [isActive])

  return useCallback(() => {
    isReleased.current = true
  }, [])
}
