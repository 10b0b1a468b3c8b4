import { isIngredientLike } from "../text/classifyLine"
import { getSectionKind } from "../text/sectionLabels"
import { listWords } from "../text/vocabulary"
import { measureCoverage } from "./compareText"
import type { IngredientList } from "./findIngredientList"
import { type PageLine, isHeadingTag } from "./pageLines"
import { type PageSection, isInstruction, isNumbered, readSections } from "./readSections"

const MAX_CANDIDATE_COUNT = 15
const MAX_LABEL_WORD_COUNT = 3
const MAX_SCORED_LINE_COUNT = 30
const MAX_INGREDIENT_LENGTH = 60
const MIN_WORD_LENGTH = 4
const TIME_OR_HEAT_PATTERN = /\d ?(?:min|°|º|degrees|hours?|分|度)/gi

// What each piece of evidence adds to a section's score when it is fully present.
const WEIGHTS = {
  label: 1.5,
  markup: 1,
  numbering: 0.5,
  followsIngredients: 0.6,
  imperatives: 1.2,
  ingredientNames: 1.5,
  timesAndHeat: 0.7,
  ingredientLines: -3,
}
const MIN_EVIDENCE = 1
// Above the ingredients, a post often tells the method before its recipe card states it.
const PRECEDING_SECTION_PENALTY = 0.9

function measureShare(lines: PageLine[], isMatch: (line: PageLine) => boolean): number {
  return lines.filter(isMatch).length / lines.length
}

/** 1 for the method's label, and 0.5 for a title that starts like one: "How to make Irish stew". */
function measureLabel({ text, labelKind }: PageLine): number {
  if (labelKind === "steps") return 1
  const words = text.split(" ", MAX_LABEL_WORD_COUNT)
  return [words[0], words.join(" ")].some((start) => getSectionKind(start) === "steps") ? 0.5 : 0
}

function isIngredientLine({ text }: PageLine): boolean {
  return text.length < MAX_INGREDIENT_LENGTH && isIngredientLike(text)
}

/** The indexes of the lines after which a method could start, likeliest first. */
function listOpenerIndexes(lines: PageLine[], list: IngredientList | undefined): number[] {
  const listEndIndex = list?.endIndex ?? 0
  const strongIndexes = list ? [listEndIndex - 1] : []
  const titleIndexes: number[] = []
  lines.forEach((line, index) => {
    const precedesMarkup = line.markedKind !== "steps" && lines[index + 1]?.markedKind === "steps"
    if (line.labelKind ? line.labelKind === "steps" : precedesMarkup) strongIndexes.push(index)
    else if (!line.labelKind && (isHeadingTag(line) || /[:：]$/.test(line.text)))
      titleIndexes.push(index)
  })
  const laterIndexes = titleIndexes.filter((index) => index >= listEndIndex)
  const earlierIndexes = titleIndexes.filter((index) => index < listEndIndex).reverse()
  return [strongIndexes, laterIndexes, earlierIndexes].flatMap((indexes) =>
    indexes.slice(0, MAX_CANDIDATE_COUNT),
  )
}

/** Finds the section of the page that is most likely to be the method for `list`. */
export function findMethod(
  lines: PageLine[],
  list: IngredientList | undefined,
): PageSection | undefined {
  const ingredientWords = [...new Set(listWords(list?.ingredients.join(" ") ?? ""))].filter(
    (word) => word.length >= MIN_WORD_LENGTH,
  )

  function scoreSection(section: PageSection, openerIndex: number): number {
    const body = section.body.slice(0, MAX_SCORED_LINE_COUNT)
    const text = body.map((line) => line.text).join(" ")
    const distance = list ? openerIndex + 1 - list.endIndex : Infinity
    const evidence =
      WEIGHTS.label * measureLabel(lines[openerIndex]) +
      WEIGHTS.markup * Number(body[0].markedKind === "steps") +
      WEIGHTS.numbering * measureShare(body, isNumbered) +
      WEIGHTS.followsIngredients * Number(distance === 0 || distance === 1) +
      WEIGHTS.imperatives * measureShare(body, isInstruction) +
      WEIGHTS.ingredientNames * measureCoverage(ingredientWords, new Set(listWords(text))) +
      WEIGHTS.timesAndHeat * Math.min((text.match(TIME_OR_HEAT_PATTERN)?.length ?? 0) / 2, 1) +
      WEIGHTS.ingredientLines * measureShare(body, isIngredientLine)
    if (evidence <= MIN_EVIDENCE) return 0
    return distance < 0 ? evidence - PRECEDING_SECTION_PENALTY : evidence
  }

  let bestSection: PageSection | undefined
  let bestScore = 0
  for (const openerIndex of listOpenerIndexes(lines, list)) {
    // A subsection may outscore the whole method, which must win.
    const enclosingBody = bestSection?.body.slice(1) ?? []
    for (const section of readSections(lines, openerIndex)) {
      const score = enclosingBody.includes(section.body[0]) ? 0 : scoreSection(section, openerIndex)
      if (score <= bestScore) continue
      bestSection = section
      bestScore = score
    }
  }
  return bestSection
}
