import type { Clipboard, ImagePicker } from "./device"
import type { ImageStore } from "./images"
import type { KeyValueStorage } from "./storage"
import type { SystemServices } from "./system"

/** The services that every area of the app uses. */
export interface CoreServices {
  storage: KeyValueStorage
  images: ImageStore
  system: SystemServices
  imagePicker: ImagePicker
  clipboard: Clipboard
}
