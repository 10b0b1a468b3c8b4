import type { Services } from "@/services/contracts"
import { registerRootComponent } from "expo"
import { App, type AppProps } from "./App"

export function startApp(services: Services, onReady?: AppProps["onReady"]): void {
  registerRootComponent(() => <App services={services} onReady={onReady} />)
}
