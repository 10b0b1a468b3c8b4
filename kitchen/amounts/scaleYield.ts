import { readAmount } from "./readAmount"
import { scaleLine } from "./scaleLine"
import { tokenize } from "./tokenize"

/** `yieldText`, such as "makes 2 1/2 cups" or "1 loaf", with its amounts multiplied by `factor`. */
export function scaleYield(yieldText: string, factor: number): string {
  const tokens = tokenize(yieldText)
  const firstToken = tokens.find((_, index) => readAmount(tokens, index))
  if (!firstToken) return yieldText
  return yieldText.slice(0, firstToken.start) + scaleLine(yieldText.slice(firstToken.start), factor)
}
