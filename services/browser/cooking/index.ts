import type { CoreServices } from "../../contracts/core"
import type { CookingServices } from "../../contracts/cooking"

export function createCookingServices(_core: CoreServices): CookingServices {
  return {}
}
