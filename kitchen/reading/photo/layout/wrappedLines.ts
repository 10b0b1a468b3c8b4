import { endsSentence } from "../../cleanLines"
import { classifyLine, startsWithAmount } from "../../text/classifyLine"
import { startsLowerCase } from "../../text/letterCase"
import { getRight } from "../geometry"
import type { Box } from "../recognizedPage"
import { namesDish, namesFood } from "../vocabulary"
import { type FlowLine, isLargeType } from "./flowLines"
import {
  type ParagraphKind,
  isNumberedStep,
  isTitleCase,
  isUpperCase,
  splitRunInList,
} from "./paragraphKinds"
import { isCredit } from "./smallPrint"

// In line heights.
const MIN_INDENT = 0.45
const MAX_ALIGNMENT_OFFSET = 0.7
const MAX_TITLE_PITCH = 1.7
const MIN_DISPLAY_TYPE_SIZE = 1.25
const MAX_TITLE_SIZE_RATIO = 1.22
const MAX_PARAGRAPH_SIZE_RATIO = 1.5

const UNFINISHED_PATTERN =
  /(?:\b(?:a|an|the|and|or|of|to|for|with|in|into|at|until|about|plus|from|finely|thinly|lightly|freshly)|[&-]|\([^)]*)$/i
const QUALIFIER_PATTERN = /^(?:\(|(?:about|plus|or|to|for|if|as) )/
const CONNECTIVE_PATTERN = /^(?:and|or|of|in|into|with|from|under|at|such as) /
const INGREDIENT_OPENING_PATTERN =
  /^(?:\S+ ){0,3}(?:zest|juice|rind|peel) of\b|^(?:freshly ground|chopped fresh) /
const DIMENSION_PATTERN = /^[\p{N}/. ]{1,6}-? ?(?:inch(?:es)?|in\.|cm|mm)(?: \S+){0,2}$/iu
// The end of a food's name, which is no ingredient alone: "baking / powder".
const NAME_ENDING_PATTERN =
  /^(?:powder|extract|juice|sauce|paste|chips|crumbs|seeds?|flakes|rind|broth|stock|soup|cheese|beans|yolks?)\b/

interface ClassifiedLine extends FlowLine {
  kind: ParagraphKind
  /** True where the line started with a bullet or a section label. */
  hasMarker: boolean
}

/** A line, and the paragraph so far that it may continue. */
interface Context {
  line: ClassifiedLine
  group: ClassifiedLine[]
  previous: ClassifiedLine
  next?: ClassifiedLine
}

/** True where `text` cannot end a phrase: "cut into", "all-". */
export function isUnfinished(text: string): boolean {
  return UNFINISHED_PATTERN.test(text)
}

function isIndented(line: FlowLine, reference: FlowLine): boolean {
  const indent = (line.box.x - reference.box.x) / reference.box.height
  return line.placement === "adjacent" && indent > MIN_INDENT
}

/** True where two lines share their left edge, their centre or their right edge. */
function isAligned(a: Box, b: Box): boolean {
  const [leftOffset, rightOffset] = [a.x - b.x, getRight(a) - getRight(b)]
  return [leftOffset, rightOffset, (leftOffset + rightOffset) / 2].some(
    (offset) => Math.abs(offset) < MAX_ALIGNMENT_OFFSET * a.height,
  )
}

function changesTypeSize({ line, previous }: Context): boolean {
  const ratio = line.typeSize / previous.typeSize
  return Math.max(ratio, 1 / ratio) > MAX_PARAGRAPH_SIZE_RATIO
}

/** Decides for a line that would be an ingredient if it stood alone: "¾ inch dice". */
function continuesWithAmount({ line, group, previous }: Context): boolean {
  const isHanging = isIndented(line, group[0])
  if (DIMENSION_PATTERN.test(line.text)) return isHanging || isUnfinished(previous.text)
  if (QUALIFIER_PATTERN.test(line.text)) return isHanging || !namesFood(line.text)
  const endsWithNumber = /\p{N}$/u.test(previous.text) && startsLowerCase(line.text)
  return endsWithNumber || (isHanging && isUnfinished(previous.text))
}

function continuesIngredient(context: Context): boolean {
  const { line, group, previous } = context
  const endsWithFullStop = previous.text.endsWith(".") && endsSentence(previous.text)
  if (line.placement === "spaced" || line.kind === "detail") return false
  if (endsWithFullStop && !(startsLowerCase(line.text) && isIndented(line, group[0]))) return false
  if (splitRunInList(group[0].text).length > 1)
    return (line.followsFullLine && line.kind !== "step") || startsLowerCase(line.text)
  if (line.kind === "ingredient") return continuesWithAmount(context)
  if (isUnfinished(previous.text) || /^\(|^\P{L}+$/u.test(line.text)) return true

  const isComplete = group.some(({ text }) => namesFood(text)) && !previous.text.endsWith(",")
  const isWrapped = isIndented(line, group[0]) && line.followsFullLine
  if (!startsLowerCase(line.text)) {
    const isInBrandName = /(?:^| )\p{Lu}\S*$/u.test(previous.text)
    if (line.kind === "step") return false
    return isComplete
      ? isWrapped && (isInBrandName || !(namesFood(line.text) || line.text.includes(" ")))
      : isIndented(line, group[0])
  }
  if (isComplete && INGREDIENT_OPENING_PATTERN.test(line.text)) return false
  if (!isComplete || !namesFood(line.text) || CONNECTIVE_PATTERN.test(line.text)) return true
  return isWrapped || (line.followsFullLine && NAME_ENDING_PATTERN.test(line.text))
}

function continuesTitle({ line, previous }: Context): boolean {
  const [smallerSize, largerSize] = [line.typeSize, previous.typeSize].sort((a, b) => a - b)
  const isClose =
    line.box.y - previous.box.y < MAX_TITLE_PITCH * Math.max(previous.box.height, line.box.height)
  if (line.kind !== "name" || line.placement === "detached" || !isClose) return false
  if (largerSize > MAX_TITLE_SIZE_RATIO * smallerSize || /[.!?:]$/.test(previous.text)) return false
  if (isUnfinished(previous.text) || /^(?:with|and|in|&) /i.test(line.text)) return true
  if (isUpperCase(line.text) !== isUpperCase(previous.text)) return false
  if (smallerSize >= MIN_DISPLAY_TYPE_SIZE) return isAligned(line.box, previous.box)
  if (!isTitleCase(`${previous.text} ${line.text}`) || !line.followsFullLine) return false
  if (namesDish(line.text)) return !(namesDish(previous.text) && line.text.includes(" "))
  return (
    isLargeType(previous) &&
    (isLargeType(line) || !line.text.includes(" ")) &&
    !namesDish(previous.text)
  )
}

/** After a full stop, a paragraph goes on where the line before is full and this one is not indented. */
function continuesAfterSentence({ line, group, previous, next }: Context): boolean {
  const mayBeTitle = line.kind === "name" && isTitleCase(line.text) && line.text.includes(" ")
  const precedesList =
    line.kind !== "step" && next?.kind === "ingredient" && !endsSentence(line.text)
  if (
    line.placement !== "adjacent" ||
    mayBeTitle ||
    precedesList ||
    (line.kind === "ingredient" && startsWithAmount(line.text)) ||
    classifyLine(line.text) === "aside"
  )
    return false
  if (isNumberedStep(group[0].text)) return line.followsFullLine || isIndented(line, group[0])
  return line.followsFullLine && !isIndented(line, previous)
}

function continuesProse(context: Context): boolean {
  const { line, group, previous, next } = context
  if (previous.text.endsWith(":")) return false
  if (endsSentence(previous.text) && !startsLowerCase(line.text))
    return continuesAfterSentence(context)
  if (isUnfinished(previous.text) || (previous.text.endsWith(",") && startsLowerCase(line.text)))
    return true
  if (line.kind === "ingredient") {
    const isInStep = group.some(({ kind }) => kind === "step") || startsLowerCase(line.text)
    return isInStep && line.followsFullLine && next?.kind !== "ingredient"
  }
  return startsLowerCase(line.text) || (line.placement === "adjacent" && line.followsFullLine)
}

/** True where `line` is a wrapped part of the paragraph whose lines so far are `group`. */
export function continuesParagraph(
  line: ClassifiedLine,
  group: ClassifiedLine[],
  next?: ClassifiedLine,
): boolean {
  const [first] = group
  const previous = group[group.length - 1]
  const context = { line, group, previous, next }
  // "375." alone, or after "at", ends a sentence.
  const startsStep =
    isNumberedStep(line.text) && /\p{L}/u.test(line.text) && !isUnfinished(previous.text)
  if (line.hasMarker || startsStep || first.kind === "label") return false
  if (changesTypeSize(context) && !startsLowerCase(line.text)) return false
  if (line.kind === "label" && !startsLowerCase(line.text)) return false
  if (isCredit(first.text))
    return previous.text.endsWith(",") || isUnfinished(previous.text) || startsLowerCase(line.text)
  if (first.kind === "ingredient") return continuesIngredient(context)
  if (first.kind === "detail") return startsLowerCase(line.text) && line.followsFullLine
  if (group.some(({ kind }) => kind !== "name")) return continuesProse(context)

  const followsFullLine = line.followsFullLine && line.placement !== "spaced"
  const isWrapped = (followsFullLine || isUnfinished(previous.text)) && startsLowerCase(line.text)
  const startsIngredient = line.kind === "ingredient" && !/\p{N}$/u.test(previous.text)
  return continuesTitle(context) || (isWrapped && !startsIngredient && !isTitleCase(first.text))
}
