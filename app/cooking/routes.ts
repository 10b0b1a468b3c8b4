import type { RouteTable } from "../navigation/routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Cook: { id: string }
    }
  }
}

export const cookingRoutes: RouteTable = {}
