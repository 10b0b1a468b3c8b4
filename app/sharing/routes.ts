import type { RouteTable } from "../navigation/routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** Without `id`, the user chooses the recipes. */
      Share: { id?: string } | undefined
      /** One recipe by `id`; otherwise a cookbook of `categoryId` or of the whole library. */
      Print: { id?: string; categoryId?: string } | undefined
    }
  }
}

export const sharingRoutes: RouteTable = {}
