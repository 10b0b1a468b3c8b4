import { createLazyComponent } from "@/components/createLazyComponent"
import type { RouteTable } from "../navigation/routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Cook: { id: string }
    }
  }
}

export const cookingRoutes: RouteTable = {
  Cook: {
    path: "cook/:id",
    component: createLazyComponent(async () => (await import("./CookScreen")).CookScreen),
  },
}
