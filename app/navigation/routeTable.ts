import type { RouteParams, RouteProps } from "@/hooks/useAppNavigation"
import type { ComponentType } from "react"

/** `path` is the screen's address in a browser, with `:name` for each required parameter. */
export type RouteTable = {
  [Name in keyof RouteParams]?: { path: string; component: ComponentType<RouteProps<Name>> }
}
