import { formatHeading } from "../../../recipe/sections"
import { splitSentences } from "../../cleanLines"
import { classifyLine } from "../../text/classifyLine"
import { getSectionKind } from "../../text/sectionLabels"
import { splitBefore } from "../sequences"
import { namesDish, namesFood } from "../vocabulary"
import type { Paragraph } from "./buildParagraphs"
import { findTitles, isComponentHeading } from "./findTitles"
import { isTitleCase, isUpperCase } from "./paragraphKinds"
import { isCredit, isNutrition } from "./smallPrint"

/** The paragraphs of one recipe, by role. Logos, slogans and captions are in none. */
export interface RecipeLayout {
  title?: Paragraph
  details: Paragraph[]
  ingredients: Paragraph[]
  steps: Paragraph[]
  notes: Paragraph[]
}

const ROLES = ["details", "ingredients", "steps", "notes"] as const
type Role = (typeof ROLES)[number]

function isSubheading({ text, lines }: Paragraph, next: Paragraph | undefined): boolean {
  if (next?.kind !== "ingredient" && next?.kind !== "step") return false
  if (text.endsWith(":")) return true
  const isSetApart =
    lines[0].placement === "spaced" || (isUpperCase(text) && !isUpperCase(next.text))
  const mayEndList = next.kind === "step" && !isTitleCase(text) && !/^(?:for|to) /i.test(text)
  if (isComponentHeading(text))
    return isSetApart || !(namesFood(text) || mayEndList) || !text.includes(" ")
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
  const precedesFirstFood =
    !role && next?.kind === "name" && namesFood(next.text) && !name.text.includes(" ")
  const precedesList =
    (next?.kind === "ingredient" || precedesFirstFood) && next.lines[0].placement === "adjacent"
  if (name.lines[0].typeSize > 1.3) return false
  if (role !== "ingredients") return precedesList && namesFood(name.text)
  const mayBeByline = isTitleCase(name.text) && name.text.includes(" ")
  return (
    namesFood(name.text) || name.lines[0].placement === "adjacent" || (precedesList && !mayBeByline)
  )
}

/** An introduction can end with advice: "My family loves this soup. Serve it with bread." */
function isHeadnote({ kind, text }: Paragraph): boolean {
  return kind === "step" && classifyLine(splitSentences(text)[0]) === "conversation"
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
    else if (role === "notes" || isNutrition(text) || isCredit(text)) layout.notes.push(paragraph)
    else if (title && !role && isHeadnote(paragraph)) layout.notes.push(paragraph)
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

/** False for a coupon or a running head that has been taken for a title. */
function isWholeRecipe({ title, ingredients, steps }: RecipeLayout): boolean {
  if (ingredients.length > 1)
    return steps.length > 0 || ingredients.filter(({ text }) => namesFood(text)).length > 1
  const isNamed = title !== undefined && (namesDish(title.text) || namesFood(title.text))
  return isNamed && /^\P{Ll}/u.test(steps[0]?.text ?? "")
}

/** Divides paragraphs in reading order into recipes. The tail of an earlier recipe is left out. */
export function splitRecipes(paragraphs: Paragraph[]): RecipeLayout[] {
  const titles = new Set(findTitles(paragraphs))
  const layouts = splitBefore(paragraphs, (paragraph) => titles.has(paragraph)).map((group) =>
    assignRoles(group, titles.has(group[0]) ? group[0] : undefined),
  )
  if (layouts.length < 2) return layouts

  const [first, second] = layouts
  const hasSidebar = !first.title && first.ingredients.length > 1 && second.ingredients.length === 0
  if (hasSidebar) {
    for (const role of ROLES) second[role].unshift(...first[role].splice(0))
  }
  const titled = layouts.filter(({ title }) => title)
  redistributeSteps(titled)
  return [...titled, ...layouts.filter(({ title }) => !title)].filter(isWholeRecipe)
}
