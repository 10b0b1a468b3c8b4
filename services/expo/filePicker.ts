import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker"
import type { FilePicker, OpenedFile } from "../contracts/transfer"

/** Offers files of every type, since the system knows no type for most recipe formats. */
export function createFilePicker(
  openAsset: (asset: DocumentPickerAsset) => OpenedFile,
): FilePicker {
  return {
    async pickFiles(options) {
      try {
        const { assets } = await getDocumentAsync({
          multiple: options?.allowsMultiple,
          copyToCacheDirectory: true,
          base64: false,
        })
        return assets?.length ? { kind: "ok", files: assets.map(openAsset) } : { kind: "cancelled" }
      } catch {
        return { kind: "unreadable" }
      }
    },
  }
}
