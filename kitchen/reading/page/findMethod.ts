import { isIngredientLike } from "../text/classifyLine"
import { listWords } from "../text/vocabulary"
import { measureCoverage } from "./compareText"
import type { IngredientList } from "./findIngredientList"
import { EMPHASIS_LEVEL, type PageLine } from "./pageLines"
import { type PageSection, isInstruction, isNumbered, readSection } from "./readSection"

const MAX_CANDIDATE_COUNT = 30
const MAX_SCORED_LINE_COUNT = 30
const MIN_WORD_LENGTH = 4
const TIME_OR_HEAT_PATTERN = /\d ?(?:min|°|º|degrees|hours?|分|度)/gi

// What each piece of evidence adds to a section's score when it is fully present.
const WEIGHTS = {
  label: 1.5,
  markup: 1,
  numbering: 0.5,
  followsIngredients: 0.6,
  precedesIngredients: -1.2,
  imperatives: 1.2,
  ingredientNames: 1.5,
  timesAndHeat: 0.7,
  ingredientLines: -3,
}
const MIN_SCORE = 1.5

function measureShare(lines: PageLine[], isMatch: (line: PageLine) => boolean): number {
  return lines.filter(isMatch).length / lines.length
}

/** The indexes of the lines after which a method could start, likeliest first. */
function listOpenerIndexes(lines: PageLine[], list: IngredientList | undefined): number[] {
  const strongIndexes = list ? [list.endIndex - 1] : []
  const weakIndexes: number[] = []
  lines.forEach(({ labelKind, markedKind, headingLevel = EMPHASIS_LEVEL, text }, index) => {
    const precedesMarkup = markedKind !== "steps" && lines[index + 1]?.markedKind === "steps"
    const isTitle = headingLevel < EMPHASIS_LEVEL || /[:：]$/.test(text)
    if (labelKind ? labelKind === "steps" : precedesMarkup) strongIndexes.push(index)
    else if (isTitle && !labelKind && index >= (list?.endIndex ?? 0)) weakIndexes.push(index)
  })
  return [...new Set([...strongIndexes, ...weakIndexes])].slice(0, MAX_CANDIDATE_COUNT)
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
    return (
      WEIGHTS.label * Number(lines[openerIndex].labelKind === "steps") +
      WEIGHTS.markup * Number(body[0].markedKind === "steps") +
      WEIGHTS.numbering * measureShare(body, isNumbered) +
      WEIGHTS.followsIngredients * Number(distance === 0 || distance === 1) +
      WEIGHTS.precedesIngredients * Number(distance < 0) +
      WEIGHTS.imperatives * measureShare(body, isInstruction) +
      WEIGHTS.ingredientNames * measureCoverage(ingredientWords, new Set(listWords(text))) +
      WEIGHTS.timesAndHeat * Math.min((text.match(TIME_OR_HEAT_PATTERN)?.length ?? 0) / 2, 1) +
      WEIGHTS.ingredientLines *
        measureShare(body, (line) => line.text.length < 60 && isIngredientLike(line.text))
    )
  }

  let bestSection: PageSection | undefined
  let bestScore = MIN_SCORE
  for (const openerIndex of listOpenerIndexes(lines, list)) {
    const section = readSection(lines, openerIndex)
    // A subsection may outscore the whole method, which must win.
    const isSubsection = section && bestSection?.body.includes(section.body[0], 1)
    if (!section || isSubsection) continue
    const score = scoreSection(section, openerIndex)
    if (score <= bestScore) continue
    bestSection = section
    bestScore = score
  }
  return bestSection
}
