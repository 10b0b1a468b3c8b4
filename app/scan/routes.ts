import type { RouteTable } from "../navigation/routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PhotoCapture: undefined
      BatchScan: undefined
    }
  }
}

export const scanRoutes: RouteTable = {}
