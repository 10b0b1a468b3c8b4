import type { NavigatorScreenParams } from "@react-navigation/native"
import type { TabParams } from "./tabs"

/** `handoffId` names a link that another screen passed on through `useOpenWithLink`. */
type LinkParams = { handoffId?: string } | undefined

declare global {
  namespace ReactNavigation {
    /** Parameters appear in the browser's address, so they hold ids and never the user's text. */
    interface RootParamList {
      Home: NavigatorScreenParams<TabParams> | undefined
      Recipe: { id: string }
      Cook: { id: string }
      /** An id that is not in the library starts a new recipe. */
      Editor: { id: string }
      WebImport: LinkParams
      VideoImport: LinkParams
      PasteText: LinkParams
      PhotoCapture: undefined
      PhotoCamera: undefined
      BatchScan: undefined
      BatchCamera: undefined
      RetakeCamera: { pageId: string }
      ScanReview: undefined
      /** Without `id`, the user chooses the recipes. */
      Share: { id?: string } | undefined
      /** One recipe by `id`; otherwise a cookbook of `categoryId` or of the whole library. */
      Print: { id?: string; categoryId?: string } | undefined
      ImportPreview: undefined
      Restore: undefined
      ShoppingList: undefined
      Trash: undefined
    }
  }
}
