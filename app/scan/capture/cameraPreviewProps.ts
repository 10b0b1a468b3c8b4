import type { ImageHandle } from "@/services/contracts/images"
import type { Ref } from "react"

export type CameraStatus = "starting" | "ready" | "denied" | "unavailable"

export interface CameraHandle {
  /** Call it only while the status is "ready". */
  capturePhoto(): Promise<ImageHandle>
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>
  /** Must be stable across renders. */
  onStatusChange: (status: CameraStatus) => void
}
