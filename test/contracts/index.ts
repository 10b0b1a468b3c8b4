import { imageStoreContract } from "./imageStoreContract"
import { storageContract } from "./storageContract"

export const CONTRACT_CASES = [...storageContract, ...imageStoreContract]
