import { COOKING_VERBS, listWords } from "../../text/vocabulary"
import { splitBefore, sumBy } from "../sequences"
import { namesDish, namesFood } from "../vocabulary"
import type { Paragraph } from "./buildParagraphs"
import { type ParagraphKind, isTitleCase } from "./paragraphKinds"

const COMPONENT_PATTERN =
  /^(?:for (?:the )?|to (?:serve|finish|decorate|assemble)\b)|\b(?:base|batter|crust|directions|dough|dressing|filling|frosting|garnish|glaze|icing|ingredients|layer|marinade|mixture|pastry|sauce|streusel|syrup|topping)[.:]?$|^(?:cake|meringue|salad|crumble)[.:]?$|:$/i
const SLOGAN_PATTERN =
  /[!?®™©]|\b(?:recipes?|cook ?book|cookin|kitchens?|chapter|continued|cont'd|you|your|we|try|new|free|brand|company|co|inc|ltd|mrs?|since)\b/i
const CHAPTER_PATTERN =
  /^(?:appetizers|beverages|breads|cakes|cand(?:y|ies)|casseroles|cookies|desserts|main dishes|meats|pies|puddings|salads|sauces|soups|vegetables)(?:(?:,| and| &) \S+){0,2}\.?$/i
const TITLE_LABEL_PATTERN = /^recipe(?: for| name)?[ .:…_]+(?=\p{L})/iu

// The score that a name needs to start a recipe, by what surrounds it.
const MIN_SCORES = { firstBeforeList: -1, likelyPosition: 1.2, elsewhere: 3.4 }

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

/** True for "Bake Someone Happy This Week", but not for "Roast Lamb with Mint Sauce". */
function isCommand(text: string): boolean {
  const [verb, ...rest] = listWords(text)
  return rest.length > 3 && COOKING_VERBS.has(verb) && !namesDish(rest[rest.length - 1])
}

function scoreWording(text: string): number {
  let score = isTitleCase(text) ? 2 : 0
  if (isCommand(text)) return -1
  if (CHAPTER_PATTERN.test(text)) return score - 0.5
  if (namesDish(text)) score += 2.5
  else if (namesFood(text)) score += 1.8
  if (SLOGAN_PATTERN.test(text)) score -= namesDish(text) ? 1.5 : 3.5
  if (isComponentHeading(text)) score -= text.includes(" ") ? 1 : 3
  if (/^(?:[\p{Ll}(]|About )/u.test(text)) score -= 3.5
  return score
}

/** Scores `paragraph` as the title of the recipe whose list or steps start after `following`. */
function scoreTitle(paragraph: Paragraph, following: Paragraph[]): number {
  const text = stripTitleLabel(paragraph.text)
  if (paragraph.kind !== "name" || !/\p{L}{3}/u.test(text) || /^(?:recipe|for)\W*$/i.test(text))
    return -Infinity
  const sizeScore = Math.max(-1, Math.min(2, 3 * (getTypeSize(paragraph) - 1)))
  const labelScore = text === paragraph.text ? 0 : 2
  const distanceCost = Math.min(2.5, 0.4 * sumBy(following, ({ lines }) => lines.length))
  // A name directly below is a subtitle or a byline. One that is set apart is a rival.
  const hasRival = following.some(
    (other) =>
      other.kind === "name" &&
      other.lines[0].placement === "spaced" &&
      scoreWording(other.text) >= 2,
  )
  return scoreWording(text) + sizeScore + labelScore - distanceCost - (hasRival ? 1 : 0)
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

function getMinScore(previousKind?: ParagraphKind, nextKind?: ParagraphKind): number {
  if (!previousKind)
    return nextKind === "ingredient" ? MIN_SCORES.firstBeforeList : MIN_SCORES.likelyPosition
  const isBetweenRecipes = previousKind === "step" && nextKind === "ingredient"
  return isBetweenRecipes ? MIN_SCORES.likelyPosition : MIN_SCORES.elsewhere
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
    const [best] = run
      .map((paragraph, index) => ({
        paragraph,
        score: scoreTitle(paragraph, run.slice(index + 1)),
      }))
      .filter(({ score }) => score > getMinScore(previousKind, nextKind))
      .filter(
        ({ paragraph }) =>
          !currentTitle || !belongsToRecipe(paragraph, currentTitle, previousKind === "ingredient"),
      )
      .sort((a, b) => b.score - a.score)
    if (best) titles.push(best.paragraph)
  })
  return titles
}
