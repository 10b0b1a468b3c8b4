import pluralize from "pluralize"

import { createWordSet } from "../amounts/vocabulary"
import { FUNCTION_WORDS, listWords } from "../reading/text/vocabulary"

/** Words of titles, link captions and URLs that do not tell one dish from another. */
const GENERIC_WORDS =
  createWordSet(`amazing amount and authentic available below best blog can check
  classic click complete cook cooking delicious detail detailed easiest easy ever favorite favourite
  find for found from full get grab here home homemade how htm html i ingredient instruction is link
  list made make making measurement method minute my of or our perfect please print printable quick
  recipe see simple site step style this to today's ultimate video visit way website written you
  chewy creamy crispy fluffy healthy juicy moist super tasty`)

/** Lists the words of `text` that can name a dish or a food, folded and in the singular. */
export function listDishWords(text: string): string[] {
  return listWords(text.replaceAll("-", " "))
    .filter((word) => !FUNCTION_WORDS.has(word) && !GENERIC_WORDS.has(word))
    .map((word) => pluralize.singular(word))
    .filter((word) => !GENERIC_WORDS.has(word))
}
