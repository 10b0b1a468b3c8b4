import { createWordSet } from "../amounts/vocabulary"
import { listContentLines, type SectionLine } from "../recipe/sections"
import { findMentions, type Mention } from "./findMentions"
import { DRY_INGREDIENT_PATTERN, FUNCTION_WORDS } from "./foodWords"
import { indexIngredients } from "./indexIngredients"
import { listWords } from "./listWords"

interface ParsedStep {
  step: SectionLine
  mentions: Mention[]
  /** The lines that the step holds back. */
  exceptedIndexes: ReadonlySet<number>
}

const HEADING_FILLERS = createWordSet(
  "make making prepare ingredient optional all your remaining other",
)
/** The part of the recipe that a step announces: "For the icing, …", "To make the crust: …". */
const INLINE_HEADING_PATTERN =
  /^(?:meanwhile,? )?(?:for|(?:to )?(?:make|prepare)) the ([^.,:]{1,30})[.,:]|^([^.,:]{1,30}):/i
const SECTION_REFERENCE_PATTERN =
  /\bingredients for the ([a-z]{1,20})|\b([a-z]{1,20}) ingredients\b(?! for the)/gi
const ALL_INGREDIENTS_PATTERN =
  /\ball (?:of )?(?:the )?ingredients\b(?! (?:are|have))|\bingredients,? (?:except|apart)/i
/** What a step holds back, as in "all the ingredients except the nuts". */
const EXCEPTION_PATTERN =
  /\b(?:except|exception of|apart from)\b.{1,80}?(?=[.,;)]| (?:in|into|to|with|until) |$)/i
const REMAINING_INGREDIENTS_PATTERN =
  /(?<!prepare the )\b(?:remaining|rest of the|all(?: the)? other) ingredients\b/i

function listHeadingWords(heading: string): string[] {
  return listWords(heading).filter(
    (word) => word.length > 1 && !FUNCTION_WORDS.has(word) && !HEADING_FILLERS.has(word),
  )
}

/** The `lines` under the headings that share the most words with `topic`, if any share one. */
function selectByHeading(lines: SectionLine[], topic: string | undefined): SectionLine[] {
  if (!topic) return []
  const topicWords = new Set(listHeadingWords(topic))
  const sharedCounts = lines.map(
    ({ heading = "" }) => listHeadingWords(heading).filter((word) => topicWords.has(word)).length,
  )
  const maxSharedCount = Math.max(1, ...sharedCounts)
  return lines.filter((_, index) => sharedCounts[index] === maxSharedCount)
}

function getStepTopic({ text, heading }: SectionLine): string | undefined {
  const match = INLINE_HEADING_PATTERN.exec(text)
  return match?.[1] ?? match?.[2] ?? heading
}

/** The `lines` in the step's own part of the recipe, which is all of them where none has a heading. */
function selectOwnSection(lines: SectionLine[], step: SectionLine): SectionLine[] {
  return lines.some(({ heading }) => heading) ? selectByHeading(lines, getStepTopic(step)) : lines
}

/** The lines that a step names by their heading: "the sauce ingredients". */
function findReferencedSections(step: SectionLine, lines: SectionLine[]): SectionLine[] {
  return [...step.text.matchAll(SECTION_REFERENCE_PATTERN)].flatMap((match) =>
    selectByHeading(lines, match[1] ?? match[2]),
  )
}

/** Those of the `unusedLines` that are meant by "all the ingredients" or "the dry ingredients". */
function findGroupLines(
  step: SectionLine,
  unusedLines: SectionLine[],
  mentionedLines: SectionLine[],
): SectionLine[] {
  if (ALL_INGREDIENTS_PATTERN.test(step.text)) return selectOwnSection(unusedLines, step)
  // Once a step has named the flour, the recipe lists its dry ingredients itself.
  const hasFlour = (lines: SectionLine[]): boolean => lines.some(({ text }) => /flour/i.test(text))
  if (!/\bdry ingredients\b/i.test(step.text) || !hasFlour(unusedLines) || hasFlour(mentionedLines))
    return []
  return selectOwnSection(unusedLines, step).filter(({ text }) => DRY_INGREDIENT_PATTERN.test(text))
}

/** Narrows an ambiguous mention by the headings, and keeps every candidate where they do not decide. */
function resolveMention({ candidates, alternatives }: Mention, step: SectionLine): SectionLine[] {
  const selections = [candidates, alternatives].map((lines) =>
    selectByHeading(lines, getStepTopic(step)),
  )
  return selections.find((lines) => lines.length > 0) ?? candidates
}

/** The lines that no step names, which "the remaining ingredients" or a looser mention must mean. */
function findImpliedLines(
  step: SectionLine,
  mentions: Mention[],
  unnamedLines: SectionLine[],
): SectionLine[] {
  if (REMAINING_INGREDIENTS_PATTERN.test(step.text)) return selectOwnSection(unnamedLines, step)

  const alternativeIndexes = new Set(
    mentions.flatMap(({ alternatives }) => alternatives.map(({ index }) => index)),
  )
  return unnamedLines.filter(({ index }) => alternativeIndexes.has(index))
}

/** False where later steps bring in most of `groupLines`, so that "all" meant fewer than these. */
function isPlausibleGroup(groupLines: SectionLine[], laterSteps: ParsedStep[]): boolean {
  const laterIndexes = getCandidateIndexes(laterSteps.flatMap(({ mentions }) => mentions))
  return groupLines.filter(({ index }) => laterIndexes.has(index)).length <= groupLines.length / 2
}

function getCandidateIndexes(mentions: Mention[]): Set<number> {
  return new Set(mentions.flatMap(({ candidates }) => candidates.map(({ index }) => index)))
}

function parseSteps(steps: readonly string[], lines: SectionLine[]): ParsedStep[] {
  const entriesByKeyword = indexIngredients(lines)
  return listContentLines(steps).map((step) => {
    const exception = EXCEPTION_PATTERN.exec(step.text)?.[0] ?? ""
    return {
      step,
      mentions: findMentions(step.text.replace(exception, ""), entriesByKeyword),
      exceptedIndexes: getCandidateIndexes(findMentions(exception, entriesByKeyword)),
    }
  })
}

/** For each entry of `steps`, the ascending indexes of the `ingredients` lines that it mentions. */
export function findStepIngredients(
  ingredients: readonly string[],
  steps: readonly string[],
): number[][] {
  const lines = listContentLines(ingredients)
  const namedIndexes = new Set<number>()
  const isUnnamed = ({ index }: SectionLine): boolean => !namedIndexes.has(index)
  const readings = parseSteps(steps, lines).map((parsedStep, position, parsedSteps) => {
    const { step, exceptedIndexes } = parsedStep
    const isIncluded = ({ index }: SectionLine): boolean => !exceptedIndexes.has(index)
    const mentions = parsedStep.mentions.filter(
      ({ candidates, isFirstUseOnly }) => !isFirstUseOnly || candidates.some(isUnnamed),
    )
    const mentionedLines = mentions.flatMap((mention) => resolveMention(mention, step))
    const sectionLines = findReferencedSections(step, lines)
    const groupLines = findGroupLines(step, lines.filter(isUnnamed), mentionedLines)
    const usesGroup =
      sectionLines.length === 0 &&
      groupLines.length > 0 &&
      isPlausibleGroup(groupLines, parsedSteps.slice(position + 1))
    const namedLines = [
      ...mentionedLines,
      ...(usesGroup ? groupLines : sectionLines).filter(isIncluded),
    ]
    for (const { index } of namedLines) namedIndexes.add(index)
    return { step, mentions, namedLines, isIncluded }
  })
  const unnamedLines = lines.filter(isUnnamed)

  const indexesByStep = steps.map((): number[] => [])
  for (const { step, mentions, namedLines, isIncluded } of readings) {
    const stepLines = [
      ...namedLines,
      ...findImpliedLines(step, mentions, unnamedLines).filter(isIncluded),
    ]
    indexesByStep[step.index] = [...new Set(stepLines.map(({ index }) => index))].sort(
      (first, second) => first - second,
    )
  }
  return indexesByStep
}
