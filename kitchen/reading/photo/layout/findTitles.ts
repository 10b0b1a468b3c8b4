import { splitBefore, sumBy } from "../sequences"
import { namesDish, namesFood } from "../vocabulary"
import type { Paragraph } from "./buildParagraphs"
import { isTitleCase } from "./paragraphKinds"

const COMPONENT_PATTERN =
  /^(?:for (?:the )?|to (?:serve|finish|decorate|assemble)\b)|\b(?:base|batter|crust|directions|dough|dressing|filling|frosting|garnish|glaze|icing|ingredients|layer|marinade|mixture|pastry|sauce|streusel|syrup|topping)[.:]?$|^(?:cake|meringue|salad|crumble)[.:]?$|:$/i
const SLOGAN_PATTERN =
  /[!?®™©]|\b(?:recipes?|cook ?book|cookin|kitchens?|chapter|continued|cont'd|you|your|we|try|new|free|brand|company|co|inc|ltd|mrs?|since)\b/i
const TITLE_LABEL_PATTERN = /^recipe(?: for| name)?[ .:…_]+(?=\p{L})/iu

// The score that a name needs to start a recipe, by what surrounds it.
const MIN_FIRST_TITLE_SCORE = -1
const MIN_SCORE_BEFORE_LIST = 1.5
const MIN_SCORE_ELSEWHERE = 3.4

/** True for the heading of one part of a recipe: "Topping", "For the sauce", "Lemon Glaze". */
export function isComponentHeading(text: string): boolean {
  return COMPONENT_PATTERN.test(text) && text.split(" ").length <= 5
}

/** Removes a card's printed "Recipe for…" and a book's recipe number. */
export function stripTitleLabel(text: string): string {
  return text.replace(TITLE_LABEL_PATTERN, "").replace(/^(?:No\. ?)?\d{1,4}\.[ —-]*/, "")
}

function getTypeSize({ lines }: Paragraph): number {
  return lines[0].typeSize
}

/** Scores how much `paragraph` looks like the title of the recipe that starts `lineDistance` below it. */
function scoreTitle(paragraph: Paragraph, lineDistance: number): number {
  const text = stripTitleLabel(paragraph.text)
  if (paragraph.kind !== "name" || !/\p{L}{3}/u.test(text) || /^(?:recipe|for)\W*$/i.test(text))
    return -Infinity
  const { confidence = 1 } = paragraph.lines[0].sources[0]
  let score = Math.max(-1, Math.min(2, 3 * (getTypeSize(paragraph) - 1)))
  score -= Math.min(2.5, 0.4 * lineDistance)
  if (namesDish(text)) score += 2.5
  else if (namesFood(text)) score += 1.8
  if (isTitleCase(text)) score += 2
  if (text !== paragraph.text) score += 2
  if (SLOGAN_PATTERN.test(text)) score -= namesDish(text) ? 1.5 : 3.5
  if (isComponentHeading(text)) score -= text.includes(" ") ? 1 : 3
  if (/^[\p{Ll}(]/u.test(text) || confidence < 0.8) score -= 2
  return score
}

function isListOrStep({ kind }: Paragraph): boolean {
  return kind === "ingredient" || kind === "step"
}

/** True where `name` heads a part of the recipe titled `title`, or is one of its ingredients. */
function belongsToRecipe(name: Paragraph, title: Paragraph, followsIngredient: boolean): boolean {
  const isSmaller = getTypeSize(name) < 0.88 * getTypeSize(title)
  if (isComponentHeading(name.text)) {
    return followsIngredient || isSmaller || !namesDish(name.text) || !/ .*[^:]$/.test(name.text)
  }
  const isSetApart = name.lines[0].placement === "spaced" || getTypeSize(name) > 1.15
  return followsIngredient && (isSmaller || !isSetApart)
}

/** Finds the paragraphs that start a recipe: at most one in each run between ingredients and steps. */
export function findTitles(paragraphs: Paragraph[]): Paragraph[] {
  const runs = splitBefore(
    paragraphs,
    (paragraph, [first]) => isListOrStep(paragraph) || isListOrStep(first),
  )
  const titles: Paragraph[] = []
  runs.forEach((run, runIndex) => {
    const previousKind = runs[runIndex - 1]?.[0].kind
    const nextKind = runs[runIndex + 1]?.[0].kind
    const currentTitle = titles.at(-1)
    if (!nextKind && currentTitle) return

    let bestScore = MIN_SCORE_ELSEWHERE
    if (nextKind === "ingredient" && previousKind !== "ingredient") {
      bestScore = previousKind ? MIN_SCORE_BEFORE_LIST : MIN_FIRST_TITLE_SCORE
    }
    let best: Paragraph | undefined
    let lineDistance = sumBy(run, ({ lines }) => lines.length)
    for (const paragraph of run) {
      lineDistance -= paragraph.lines.length
      const score = scoreTitle(paragraph, lineDistance)
      if (score <= bestScore) continue
      if (currentTitle && belongsToRecipe(paragraph, currentTitle, previousKind === "ingredient"))
        continue
      best = paragraph
      bestScore = score
    }
    if (best) titles.push(best)
  })
  return titles
}
