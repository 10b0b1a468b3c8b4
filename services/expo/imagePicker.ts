import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker"
import type { ImagePicker } from "../contracts/device"

export const imagePicker: ImagePicker = {
  async pickImages(source, options) {
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
      return { kind: "permission-denied" }
    }
    // The system photo picker runs outside the app, so the library needs no permission.
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync
    const result = await launchPicker({
      mediaTypes: ["images"],
      allowsMultipleSelection: options?.allowsMultiple ?? false,
      orderedSelection: true,
    })
    if (result.canceled) return { kind: "cancelled" }
    return { kind: "ok", uris: result.assets.map((asset) => asset.uri) }
  },
}
