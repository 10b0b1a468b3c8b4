import { createLazyModule, useLazyModule } from "@/hooks/useLazyModule"
import type { ComponentProps, FunctionComponent } from "react"

type LazyScreens = typeof import("./lazyScreens")

export const lazyScreensModule = createLazyModule(() => import("./lazyScreens"))

export function createLazyScreen<Name extends keyof LazyScreens>(
  name: Name,
): FunctionComponent<ComponentProps<LazyScreens[Name]>> {
  return function LazyScreen(props) {
    const Component = useLazyModule(lazyScreensModule)?.[name] as FunctionComponent | undefined
    return Component ? <Component {...(props as object)} /> : null
  }
}
