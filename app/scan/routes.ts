import { createLazyComponent } from "@/components/createLazyComponent"
import type { RouteTable } from "../navigation/routeTable"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PhotoCapture: undefined
      PhotoCamera: undefined
      BatchScan: undefined
      BatchCamera: undefined
      RetakeCamera: { pageId: string }
      ScanReview: undefined
    }
  }
}

const loadScreens = (): Promise<typeof import("./screens")> => import("./screens")

export const scanRoutes: RouteTable = {
  PhotoCapture: {
    path: "photo",
    component: createLazyComponent(async () => (await loadScreens()).PhotoCaptureScreen),
  },
  PhotoCamera: {
    path: "photo/camera",
    component: createLazyComponent(async () => (await loadScreens()).PhotoCameraScreen),
  },
  BatchScan: {
    path: "scan",
    component: createLazyComponent(async () => (await loadScreens()).BatchScanScreen),
  },
  BatchCamera: {
    path: "scan/camera",
    component: createLazyComponent(async () => (await loadScreens()).BatchCameraScreen),
  },
  RetakeCamera: {
    path: "scan/retake/:pageId",
    component: createLazyComponent(async () => (await loadScreens()).RetakeCameraScreen),
  },
  ScanReview: {
    path: "scan/review",
    component: createLazyComponent(async () => (await loadScreens()).ReviewScreen),
  },
}
