// One browser chunk for all of these, so that the code that they share stays out of start-up.
export { PhotoCameraScreen } from "./photo/PhotoCameraScreen"
export { PhotoCaptureScreen } from "./photo/PhotoCaptureScreen"
export { ReviewScreen } from "./review/ReviewScreen"
export { BatchCameraScreen } from "./stack/BatchCameraScreen"
export { BatchScanScreen } from "./stack/BatchScanScreen"
export { RetakeCameraScreen } from "./stack/RetakeCameraScreen"
