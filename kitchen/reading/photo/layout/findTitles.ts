import { endsSentence } from "../../cleanLines"
import { startsLowerCase } from "../../text/letterCase"
import { COOKING_VERBS, listWords } from "../../text/vocabulary"
import { splitBefore, sumBy } from "../sequences"
import { namesDish, namesFood } from "../vocabulary"
import type { Paragraph } from "./buildParagraphs"
import { isLargeType } from "./flowLines"
import { type ParagraphKind, isTitleCase, isUpperCase } from "./paragraphKinds"
import { endsWithHomeTown } from "./smallPrint"

const COMPONENT_PATTERN =
  /^(?:for (?:the )?|to (?:serve|finish|decorate|assemble)\b)|\b(?:base|batter|crust|directions|dough|dressing|filling|frosting|garnish|glaze|icing|ingredients|layer|marinade|mixture|pastry|sauce|streusel|syrup|topping)[.:]?$|^(?:cake|meringue|salad|crumble)[.:]?$|:$/i
const SLOGAN_PATTERN =
  /[!?©]|[®™]$|\b(?:recipes?|cook ?book|cookin|kitchens?|chapter|continued|cont'd|you|your|we|try|new|free|brand|company|co|inc|ltd|mrs?|since|serves|servings?|prep)\b|^minutes\b/i
const CHAPTER_PATTERN =
  /^(?:appetizers|beverages|breads|cakes|cand(?:y|ies)|casseroles|cookies|desserts|main dishes|meats|pies|puddings|salads|sauces|soups|vegetables)(?:(?:,| and| &) \S+){0,2}\.?$|\b(?:casseroles|desserts|dinners|dishes|favou?rites|ideas|meals|salads|soups|suppers)\.?$/i
const HEADLINE_PATTERN = /\b(?:is|are|has|can be|will|makes|wins|adds|gives|goes)\b|\p{L}: \S/iu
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

function scoreWording(name: Paragraph): number {
  const text = stripTitleLabel(name.text)
  const isLarge = isLargeType(name.lines[0])
  let score = isLarge || isTitleCase(text) ? 2 : 0
  if (isCommand(text) || (endsWithHomeTown(text) && !namesDish(text))) return -1
  if (CHAPTER_PATTERN.test(text)) return score - 0.5
  if (namesDish(text)) score += 2.5
  else if (namesFood(text)) score += 1.8
  if (SLOGAN_PATTERN.test(text)) score -= namesDish(text) ? 1.5 : 3.5
  if (HEADLINE_PATTERN.test(text) || (endsSentence(text) && !isTitleCase(text))) score -= 2.5
  if (isComponentHeading(text)) score -= text.includes(" ") ? 1 : 3
  if (/^(?:\(|About )/.test(text) || (startsLowerCase(text) && !isLarge)) score -= 3.5
  return score
}

function isCandidate(paragraph: Paragraph): boolean {
  const text = stripTitleLabel(paragraph.text)
  return paragraph.kind === "name" && /\p{L}{3}/u.test(text) && !/^(?:recipe|for)\W*$/i.test(text)
}

/** Scores the evidence that `rival`, which is nearer the list than `name`, is the real title. */
function scoreRival(rival: Paragraph, name: Paragraph): number {
  const { text, lines } = rival
  // A name directly below another is its subtitle or byline.
  if (!isCandidate(rival) || lines[0].placement === "adjacent" || scoreWording(rival) < 2) return 0
  const namesPart = !text.includes(" ") && listWords(name.text).includes(listWords(text)[0])
  const isProminent = isUpperCase(text) || isLargeType(lines[0]) || namesDish(text)
  return isProminent && !namesPart ? 3.5 : 1
}

/** Scores `paragraph` as the title of the recipe whose list or steps start after `following`. */
function scoreTitle(paragraph: Paragraph, following: Paragraph[]): number {
  if (!isCandidate(paragraph)) return -Infinity
  // Size counts only up to a point: the largest type is often a brand or a headline.
  const sizeScore = Math.max(-1, Math.min(1.2, 3 * (getTypeSize(paragraph) - 1)))
  const labelScore = stripTitleLabel(paragraph.text) === paragraph.text ? 0 : 2
  const distanceCost = Math.min(2.5, 0.4 * sumBy(following, ({ lines }) => lines.length))
  const rivalCost = Math.max(0, ...following.map((other) => scoreRival(other, paragraph)))
  return scoreWording(paragraph) + sizeScore + labelScore - distanceCost - rivalCost
}

/** True for "Salt" under a title: an ingredient that has no amount. */
function startsList({ text, lines }: Paragraph, previous: Paragraph | undefined): boolean {
  const isPlainFood = /^\p{Lu}\p{Ll}+\.?$/u.test(text) && namesFood(text) && !namesDish(text)
  const followsName =
    previous?.kind === "name" && isTitleCase(previous.text) && !isUpperCase(previous.text)
  return isPlainFood && followsName && !isLargeType(lines[0])
}

function isListOrStep({ kind }: Paragraph): boolean {
  return kind === "ingredient" || kind === "step"
}

/** True where `name` heads a part of the recipe titled `title`, or is one of its ingredients. */
function belongsToRecipe(name: Paragraph, title: Paragraph, followsIngredient: boolean): boolean {
  const isSmaller = getTypeSize(name) < 0.82 * getTypeSize(title)
  if (isComponentHeading(name.text)) {
    return followsIngredient || isSmaller || !namesDish(name.text) || !/ .*[^:]$/.test(name.text)
  }
  const isSetApart = name.lines[0].placement === "spaced" || isLargeType(name.lines[0])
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
        score: startsList(paragraph, run[index - 1])
          ? -Infinity
          : scoreTitle(paragraph, run.slice(index + 1)),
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
