import { createLazyComponent } from "@/components/createLazyComponent"
import { cookingRoutes } from "../cooking/routes"
import { importingRoutes } from "../importing/routes"
import { RecipeViewScreen } from "../recipe/RecipeViewScreen"
import { scanRoutes } from "../scan/routes"
import { sharingRoutes } from "../sharing/routes"
import { shoppingRoutes } from "../shopping/routes"
import { transferRoutes } from "../transfer/routes"
import type { RouteTable } from "./routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Recipe: { id: string }
      /** An id that is not in the library starts a new recipe. */
      Editor: { id: string }
      Trash: undefined
    }
  }
}

export const stackRoutes: RouteTable = {
  Recipe: { path: "recipe/:id", component: RecipeViewScreen },
  Editor: {
    path: "edit/:id",
    component: createLazyComponent(
      async () => (await import("../editor/EditorScreen")).EditorScreen,
    ),
  },
  Trash: {
    path: "recently-deleted",
    component: createLazyComponent(
      async () => (await import("../settings/TrashScreen")).TrashScreen,
    ),
  },
  ...cookingRoutes,
  ...importingRoutes,
  ...scanRoutes,
  ...sharingRoutes,
  ...shoppingRoutes,
  ...transferRoutes,
}
