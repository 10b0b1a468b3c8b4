import type { CoreServices } from "../../contracts/core"
import type { TransferServices } from "../../contracts/transfer"

export function createTransferServices(_core: CoreServices): TransferServices {
  return {}
}
