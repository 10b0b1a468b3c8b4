import { tidyLine } from "../reading/cleanLines"
import { isIngredientLike } from "../reading/text/classifyLine"
import { readText } from "../reading/text/readText"
import { isAside } from "../reading/text/surroundings"
import { formatTitle } from "../reading/text/title"
import type { Draft } from "../recipe/draft"
import type { VideoDetails } from "./videoDetails"

const MIN_INGREDIENT_LINE_COUNT = 3
const MAX_LABEL_LENGTH = 30

/** Removes hashtags, decoration and a channel name after a vertical bar. */
export function formatVideoTitle(title: string): string {
  const [name] = title.split(/[|｜]/, 1)
  return formatTitle(tidyLine(name.replace(/#\p{L}\S*|\p{Extended_Pictographic}|\ufe0f/gu, " ")))
}

/** Stricter than `readText`, for text that may only mention a recipe which is written elsewhere. */
export function readListedRecipe(text: string): Draft | undefined {
  const draft = readText(text)
  const lineCount = draft?.ingredients.filter(isIngredientLike).length ?? 0
  return lineCount >= MIN_INGREDIENT_LINE_COUNT ? draft : undefined
}

/** A label such as "My gear" goes too, where every line below it is an aside. */
function removeAsides(paragraph: string): string {
  const lines = paragraph.split("\n")
  const isLabeledList =
    lines.length > 1 && lines[0].length <= MAX_LABEL_LENGTH && lines.slice(1).every(isAside)
  return isLabeledList ? "" : lines.filter((line) => !isAside(line)).join("\n")
}

/** Reads the recipe in a description, without its links, chapter times, hashtags and sponsors. */
export function readDescription({ title, description }: VideoDetails): Draft | undefined {
  const draft = readListedRecipe(description)
  if (!draft) return undefined
  const notes = draft.notes?.split("\n\n").map(removeAsides).filter(Boolean).join("\n\n")
  return { ...draft, title: formatVideoTitle(title) || draft.title, notes }
}
