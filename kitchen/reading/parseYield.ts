import { parseLine } from "../amounts/parseLine"
import type { Draft } from "../recipe/draft"
import { isValidServings } from "../recipe/limits"
import { foldText } from "../text/foldText"
import { tidyLine } from "./cleanLines"

const MAX_TEXT_LENGTH = 200
/** Regular expression source for the words that count people. */
export const SERVING_NOUN_SOURCE =
  "serves|serving\\(s\\)|servings?|helpings?|people|persons?|adults|guests|portion\\(s\\)|portions?|portione[nr]|porsjoner|persone[nr]?|personnes?|personas?|pers|parts|porciones|raciones|comensales|porzioni|porties|por[cç][oõ]es|pessoas|porcj[ei]|人分|人份"
const LABEL_PATTERN = new RegExp(
  `^(?:(?:this )?recipe |number of )?(?:(?:${SERVING_NOUN_SOURCE}|serve|feeds|yields?|makes|enough|for|für|pour|para|per|voor|ergibt|rendimento|rinde|dosi)(?: ?[:=–—-] ?| |$|(?=\\d))){1,3}`,
  "i",
)
const SERVING_WORD_PATTERN = new RegExp(`${SERVING_NOUN_SOURCE}|enough for`, "i")
const APPROXIMATION_PATTERN = /^(?:about|approx(?:imately|\.)?|around|roughly|up to|ca\.?|~) ?/
const COUNT = "(?:\\d+(?:\\.0+)?|[a-z]+)"
const SERVING_COUNT_PATTERN = new RegExp(
  `^(${COUNT})((?: ?[–—-] ?| (?:to|or|a|bis|tot) )${COUNT})?(?: ?(?:${SERVING_NOUN_SOURCE}))?($|,? (?:as|with|generous\\w*|hungry)\\b| ?\\(.*\\)$| ?[;+]|, )`,
)

/**
 * Parses a yield. A count of people within the serving limits gives `servings`. Whatever `servings`
 * does not express ("8-10", "24 cookies", "60") is kept as written in `yieldText`.
 */
export function parseYield(text: string): Pick<Draft, "servings" | "yieldText"> {
  const yieldText = tidyLine(text).replace(LABEL_PATTERN, "").replace(/\.$/, "")
  if (!/[\p{L}\p{N}]/u.test(yieldText) || /^0+(?: |$)/.test(yieldText)) return {}
  if (yieldText.length > MAX_TEXT_LENGTH) return { yieldText }

  const match = SERVING_COUNT_PATTERN.exec(foldText(yieldText).replace(APPROXIMATION_PATTERN, ""))
  const countsPieces = /^\s*makes\b/i.test(text) && !SERVING_WORD_PATTERN.test(text)
  if (!match || countsPieces) return { yieldText }
  const [, count, upperBound, qualifier] = match
  const servings = parseLine(`${count} servings`).quantity
  if (!isValidServings(servings)) return { yieldText }
  return upperBound || qualifier ? { servings, yieldText } : { servings }
}
