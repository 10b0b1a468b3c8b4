import { scaleLine } from "./scaleLine"

/** `yieldText`, such as "makes 2 1/2 cups", with its amount multiplied by `factor`. */
export function scaleYield(yieldText: string, factor: number): string {
  const amountStart = Math.max(0, yieldText.search(/[\d¼-¾⅐-⅞]/))
  return yieldText.slice(0, amountStart) + scaleLine(yieldText.slice(amountStart), factor)
}
