import { foodLogicModule } from "@/hooks/useFoodLogic"
import { useEffect } from "react"
import { lazyScreensModule } from "./createLazyScreen"

const PRELOAD_DELAY_MS = 500

/** Loads the other screens once the first is displayed. A screen reports its own load failure. */
export function usePreloading(): void {
  useEffect(() => {
    const timer = setTimeout(
      () => Promise.allSettled([lazyScreensModule.load(), foodLogicModule.load()]),
      PRELOAD_DELAY_MS,
    )
    return () => clearTimeout(timer)
  }, [])
}
