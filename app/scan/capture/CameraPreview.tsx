import { Camera, CameraView } from "expo-camera"
import { File } from "expo-file-system"
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from "react"
import { StyleSheet } from "react-native"
import type { CameraPreviewProps } from "./cameraPreviewProps"

/** Requests the camera permission when it mounts, and fills its parent. */
export function CameraPreview({ ref, onStatusChange }: CameraPreviewProps): ReactElement | null {
  const cameraRef = useRef<CameraView>(null)
  const [isGranted, setIsGranted] = useState(false)

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsGranted(true) : onStatusChange("denied")),
      () => onStatusChange("unavailable"),
    )
  }, [onStatusChange])

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await cameraRef.current?.takePictureAsync()
      if (!picture) throw new Error("capturePhoto was called while CameraView is not mounted")
      return { uri: picture.uri, release: () => new File(picture.uri).delete() }
    },
  }))

  if (!isGranted) return null
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      mute
      onCameraReady={() => onStatusChange("ready")}
      onMountError={() => onStatusChange("unavailable")}
      style={StyleSheet.absoluteFill}
    />
  )
}
