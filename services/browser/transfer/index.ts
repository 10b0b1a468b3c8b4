import type { DocumentPickerAsset } from "expo-document-picker"
import type { OpenedFile, TransferServices } from "../../contracts/transfer"
import { createFilePicker } from "../../expo/filePicker"
import { incomingFiles } from "./incomingFiles"
import { openBrowserFile } from "./openBrowserFile"
import { temporaryFiles } from "./temporaryFiles"

function openPickedAsset({ file, name, uri }: DocumentPickerAsset): OpenedFile {
  URL.revokeObjectURL(uri)
  if (!file) throw new Error(`The picked asset "${name}" has no File object`)
  return openBrowserFile(file)
}

export function createTransferServices(): TransferServices {
  return { filePicker: createFilePicker(openPickedAsset), incomingFiles, temporaryFiles }
}
