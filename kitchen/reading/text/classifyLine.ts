import { parseLine } from "../../amounts/parseLine"
import { stripBullet, stripStepNumber, tidyLine } from "../cleanLines"

/** True when `line` reads as an ingredient with no context. */
export function isIngredientLike(line: string): boolean {
  const text = stripBullet(tidyLine(line))
  if (text.length > 200 || stripStepNumber(text) !== text || /^\d+:\d\d|https?:/.test(text))
    return false
  return parseLine(text).quantity !== undefined
}
