import type { RouteParams, RouteProps } from "@/hooks/useAppNavigation"
import type { ComponentType } from "react"
import { RecipeViewScreen } from "../recipe/RecipeViewScreen"
import { createLazyScreen } from "./createLazyScreen"

/** `path` is the screen's address in a browser. */
type StackRoutes = {
  [Name in Exclude<keyof RouteParams, "Home">]: {
    path: string
    component: ComponentType<RouteProps<Name>>
  }
}

export const stackRoutes: StackRoutes = {
  Recipe: { path: "recipe/:id", component: RecipeViewScreen },
  Cook: { path: "cook/:id", component: createLazyScreen("CookScreen") },
  Editor: { path: "edit/:id", component: createLazyScreen("EditorScreen") },
  WebImport: { path: "from-a-web-link", component: createLazyScreen("LinkImportScreen") },
  VideoImport: { path: "from-a-video-link", component: createLazyScreen("LinkImportScreen") },
  PasteText: { path: "paste-a-recipe", component: createLazyScreen("PasteTextScreen") },
  PhotoCapture: { path: "photo", component: createLazyScreen("PhotoCaptureScreen") },
  PhotoCamera: { path: "photo/camera", component: createLazyScreen("PhotoCameraScreen") },
  BatchScan: { path: "scan", component: createLazyScreen("BatchScanScreen") },
  BatchCamera: { path: "scan/camera", component: createLazyScreen("BatchCameraScreen") },
  RetakeCamera: { path: "scan/retake/:pageId", component: createLazyScreen("RetakeCameraScreen") },
  ScanReview: { path: "scan/review", component: createLazyScreen("ReviewScreen") },
  Share: { path: "share/:id?", component: createLazyScreen("ShareScreen") },
  Print: { path: "print/:id?", component: createLazyScreen("PrintScreen") },
  ImportPreview: { path: "import-preview", component: createLazyScreen("ImportPreviewScreen") },
  Restore: { path: "restore", component: createLazyScreen("RestoreScreen") },
  ShoppingList: { path: "shopping-list", component: createLazyScreen("ShoppingListScreen") },
  Trash: { path: "recently-deleted", component: createLazyScreen("TrashScreen") },
}
