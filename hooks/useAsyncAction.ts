import { t } from "@/i18n"
import { useRef, useState } from "react"
import { useNotices } from "./useNotices"

/** Ignores calls while `action` is running, and shows an error notice if it rejects. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [run: (...actionArguments: Arguments) => Promise<void>, isRunning: boolean] {
  const { showError } = useNotices()
  const [isRunning, setIsRunning] = useState(false)
  // State alone would let a second tap through before the next render.
  const isLocked = useRef(false)

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isLocked.current) return
    isLocked.current = true
    setIsRunning(true)
    try {
      await action(...actionArguments)
    } catch (error) {
      console.error(error)
      showError(t("common.failure.unexpected"))
    } finally {
      isLocked.current = false
      setIsRunning(false)
    }
  }

  return [runAction, isRunning]
}
