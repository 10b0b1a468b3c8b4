import { File } from "expo-file-system"
import type { TransferServices } from "../../contracts/transfer"
import { createFilePicker } from "../../expo/filePicker"
import { openCachedFile } from "./openCachedFile"

export function createTransferServices(): TransferServices {
  return { filePicker: createFilePicker(({ uri, name }) => openCachedFile(new File(uri), name)) }
}
