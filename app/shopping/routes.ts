import type { RouteTable } from "../navigation/routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ShoppingList: undefined
    }
  }
}

export const shoppingRoutes: RouteTable = {}
