import { File } from "expo-file-system"
import type { TransferServices } from "../../contracts/transfer"
import { createFilePicker } from "../../expo/filePicker"
import { openCachedFile, temporaryFiles } from "./cachedFiles"
import { incomingFiles } from "./incomingFiles"

export function createTransferServices(): TransferServices {
  return {
    filePicker: createFilePicker(({ uri, name }) => openCachedFile(new File(uri), name)),
    incomingFiles,
    temporaryFiles,
  }
}
