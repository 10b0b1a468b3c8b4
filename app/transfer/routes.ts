import { createLazyComponent } from "@/components/createLazyComponent"
import type { RouteTable } from "../navigation/routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ImportPreview: undefined
    }
  }
}

export const transferRoutes: RouteTable = {
  ImportPreview: {
    path: "import-preview",
    component: createLazyComponent(
      async () => (await import("./ImportPreviewScreen")).ImportPreviewScreen,
    ),
  },
}
