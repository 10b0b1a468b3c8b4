import type { RouteTable } from "../navigation/routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ImportPreview: undefined
    }
  }
}

export const transferRoutes: RouteTable = {}
