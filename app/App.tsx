import { FailureView, RenderErrorBoundary } from "@/components/RenderErrorBoundary"
import { ActiveAppContext } from "@/hooks/useAppContext"
import { t } from "@/i18n"
import type { Services } from "@/services/contracts"
import type { AppContext } from "@/stores/appContext"
import { type ReactElement, useEffect, useState } from "react"
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context"
import { PlatformProviders } from "./PlatformProviders"
import { ThemeRoot } from "./ThemeRoot"
import { loadApp } from "./loadApp"
import { RootNavigator } from "./navigation/RootNavigator"

type StartupState = { kind: "loading" | "failed" } | { kind: "ready"; context: AppContext }

export interface AppProps {
  services: Services
  /** Called once the first screen is displayed. */
  onReady?: () => void
}

export function App({ services, onReady }: AppProps): ReactElement | null {
  const [state, setState] = useState<StartupState>({ kind: "loading" })

  useEffect(() => {
    if (state.kind !== "loading") return void onReady?.()
    loadApp(services, (context) => setState({ kind: "ready", context })).catch((error: unknown) => {
      console.error(error)
      setState({ kind: "failed" })
    })
  }, [onReady, services, state.kind])

  if (state.kind === "failed") {
    const retryStartup = (): void => setState({ kind: "loading" })
    return <FailureView message={t("common.failure.startup")} onRetry={retryStartup} />
  }
  if (state.kind !== "ready") return null
  return (
    <ActiveAppContext value={state.context}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeRoot>
          <PlatformProviders>
            <RenderErrorBoundary>
              <RootNavigator />
            </RenderErrorBoundary>
          </PlatformProviders>
        </ThemeRoot>
      </SafeAreaProvider>
    </ActiveAppContext>
  )
}
