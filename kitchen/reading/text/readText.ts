import type { Draft } from "../../recipe/draft"
import { splitLines, stripBullet, stripStepNumber } from "../cleanLines"
import { isIngredientLike } from "./classifyLine"
import { getSectionKind, type SectionKind } from "./sectionLabels"

/** Reads a recipe from plain text. Returns undefined when `text` holds none. */
export function readText(text: string): Draft | undefined {
  const [title, ...lines] = splitLines(text).filter(Boolean)
  const sections: Record<SectionKind, string[]> = { ingredients: [], steps: [], notes: [] }
  let currentKind: SectionKind | undefined
  for (const line of lines) {
    const labelKind = getSectionKind(line)
    if (labelKind) currentKind = labelKind
    else
      sections[currentKind ?? (isIngredientLike(line) ? "ingredients" : "steps")].push(
        stripStepNumber(stripBullet(line)),
      )
  }
  if (sections.ingredients.length === 0) return undefined
  return { title, ...sections, notes: sections.notes.join("\n") }
}
