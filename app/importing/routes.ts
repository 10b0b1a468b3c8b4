import type { RouteTable } from "../navigation/routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      WebImport: undefined
      VideoImport: undefined
      PasteText: undefined
    }
  }
}

export const importingRoutes: RouteTable = {}
