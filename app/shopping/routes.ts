import { createLazyComponent } from "@/components/createLazyComponent"
import type { RouteTable } from "../navigation/routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ShoppingList: undefined
    }
  }
}

export const shoppingRoutes: RouteTable = {
  ShoppingList: {
    path: "shopping-list",
    component: createLazyComponent(
      async () => (await import("./ShoppingListScreen")).ShoppingListScreen,
    ),
  },
}
