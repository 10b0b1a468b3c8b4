import { formatHeading } from "../../../recipe/sections"
import { classifyLine } from "../../text/classifyLine"
import { getSectionKind } from "../../text/sectionLabels"
import { splitBefore } from "../sequences"
import { namesFood } from "../vocabulary"
import type { Paragraph } from "./buildParagraphs"
import { findTitles, isComponentHeading } from "./findTitles"
import { isTitleCase } from "./paragraphKinds"

const NUTRITION_PATTERN =
  /^(?:nutrition|(?:per|each) (?:serving|portion))|\d ?(?:calories|kcal|cal\b)/i

/** The paragraphs of one recipe, by role. Logos, slogans and captions are in none. */
export interface RecipeLayout {
  title?: Paragraph
  details: Paragraph[]
  ingredients: Paragraph[]
  steps: Paragraph[]
  notes: Paragraph[]
}

type Role = Exclude<keyof RecipeLayout, "title">

function isUpperCase(text: string): boolean {
  return !/\p{Ll}/u.test(text)
}

function isSubheading({ text, lines }: Paragraph, next: Paragraph | undefined): boolean {
  if (next?.kind !== "ingredient" && next?.kind !== "step") return false
  if (text.endsWith(":")) return true
  const isSetApart =
    lines[0].placement === "spaced" || (isUpperCase(text) && !isUpperCase(next.text))
  if (isComponentHeading(text)) return isSetApart || !namesFood(text) || !text.includes(" ")
  return (
    isSetApart &&
    isTitleCase(text) &&
    next.kind === "ingredient" &&
    next.lines[0].placement === "adjacent"
  )
}

/** A name is an ingredient where it touches the list: "Salt", "Pastry for one pie". */
function isUnmeasuredIngredient(
  name: Paragraph,
  role: Role | undefined,
  next?: Paragraph,
): boolean {
  const precedesList = next?.kind === "ingredient" && next.lines[0].placement === "adjacent"
  if (name.lines[0].typeSize > 1.3) return false
  if (role !== "ingredients") return precedesList && namesFood(name.text)
  return precedesList || namesFood(name.text) || name.lines[0].placement === "adjacent"
}

function assignRoles(paragraphs: Paragraph[], title: Paragraph | undefined): RecipeLayout {
  const layout: RecipeLayout = { title, details: [], ingredients: [], steps: [], notes: [] }
  let role: Role | undefined
  paragraphs.forEach((paragraph, index) => {
    const { kind, text } = paragraph
    const next = paragraphs.at(index + 1)
    if (paragraph === title) return
    if (kind === "label") role = getSectionKind(text)
    else if (kind === "detail") layout.details.push(paragraph)
    else if (role === "notes" || NUTRITION_PATTERN.test(text)) layout.notes.push(paragraph)
    else if (kind === "ingredient" || kind === "step") {
      role = kind === "step" ? "steps" : "ingredients"
      layout[role].push(paragraph)
    } else if (kind === "prose") {
      const isMethod = role !== undefined && classifyLine(text) !== "aside"
      layout[isMethod ? "steps" : "notes"].push(paragraph)
    } else if (isSubheading(paragraph, next)) {
      const heading = { ...paragraph, text: formatHeading(text.replace(/\.$/, "")) }
      layout[next?.kind === "step" ? "steps" : "ingredients"].push(heading)
    } else if (isUnmeasuredIngredient(paragraph, role, next)) {
      layout.ingredients.push(paragraph)
    } else if (!isUpperCase(text) && text.includes(" ")) {
      layout.notes.push(paragraph)
    }
  })
  return layout
}

/** Where recipes are stacked with their steps in a column alongside, the last has received them all. */
function redistributeSteps(layouts: RecipeLayout[]): void {
  for (let index = layouts.length - 1; index > 0; index--) {
    const layout = layouts[index]
    const titleLine = layout.title?.lines[0]
    if (!titleLine || layouts[index - 1].steps.length > 0) continue
    const isAboveTitle = ({ lines: [line] }: Paragraph): boolean =>
      line.pageIndex === titleLine.pageIndex && line.box.y < titleLine.box.y - line.box.height
    layouts[index - 1].steps = layout.steps.filter(isAboveTitle)
    layout.steps = layout.steps.filter((step) => !isAboveTitle(step))
  }
}

/** Divides paragraphs in reading order into recipes. The tail of an earlier recipe is left out. */
export function splitRecipes(paragraphs: Paragraph[]): RecipeLayout[] {
  const titles = new Set(findTitles(paragraphs))
  const layouts = splitBefore(paragraphs, (paragraph) => titles.has(paragraph)).map((group) =>
    assignRoles(group, titles.has(group[0]) ? group[0] : undefined),
  )
  if (layouts.length < 2) return layouts

  const titled = layouts.filter(({ title }) => title)
  const untitled = layouts.filter(({ title, ingredients }) => !title && ingredients.length > 1)
  redistributeSteps(titled)
  if (untitled.length === 0 || titled[0].ingredients.length > 0) return [...titled, ...untitled]

  // The ingredients are in a sidebar that is read before the title.
  for (const role of ["details", "ingredients", "steps", "notes"] as const) {
    titled[0][role].unshift(...untitled[0][role])
  }
  return titled
}
