import { randomUUID } from "expo-crypto"
import type { SystemServices } from "../contracts/system"

export const system: SystemServices = {
  getTime: () => Date.now(),
  createId: () => randomUUID(),
}
