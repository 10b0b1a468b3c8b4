import type { Services } from "@/services/contracts"
import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"
import { App } from "./App"

export function startApp(services: Services): void {
  void preventAutoHideAsync()
  registerRootComponent(() => <App services={services} />)
}
