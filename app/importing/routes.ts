import { createLazyComponent } from "@/components/createLazyComponent"
import type { RouteTable } from "../navigation/routeTable"

/** `handoffId` names a link that another screen passed on through `useOpenWithLink`. */
type ImportParams = { handoffId?: string } | undefined

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      WebImport: ImportParams
      VideoImport: ImportParams
      PasteText: ImportParams
    }
  }
}

const LinkImport = createLazyComponent(async () => (await import("./screens")).LinkImportScreen)
const PasteText = createLazyComponent(async () => (await import("./screens")).PasteTextScreen)

export const importingRoutes: RouteTable = {
  WebImport: { path: "from-a-web-link", component: LinkImport },
  VideoImport: { path: "from-a-video-link", component: LinkImport },
  PasteText: { path: "paste-a-recipe", component: PasteText },
}
