import { createLazyComponent } from "@/components/createLazyComponent"
import type { RouteTable } from "../navigation/routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** Without `id`, the user chooses the recipes. */
      Share: { id?: string } | undefined
      /** One recipe by `id`; otherwise a cookbook of `categoryId` or of the whole library. */
      Print: { id?: string; categoryId?: string } | undefined
      /** Opened by `useOfferRestore`. */
      Restore: undefined
    }
  }
}

export const sharingRoutes: RouteTable = {
  Share: {
    path: "share/:id?",
    component: createLazyComponent(async () => (await import("./lazyExports")).ShareScreen),
  },
  Print: {
    path: "print/:id?",
    component: createLazyComponent(async () => (await import("./lazyExports")).PrintScreen),
  },
  Restore: {
    path: "restore",
    component: createLazyComponent(async () => (await import("./lazyExports")).RestoreScreen),
  },
}
