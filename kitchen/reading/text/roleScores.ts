import { endsSentence } from "../cleanLines"
import { isSentenceKind } from "./classifyLine"
import { isTitleCase } from "./letterCase"
import { getSectionKind, type SectionKind } from "./sectionLabels"
import { isStyledSubheading } from "./subheadings"
import { isGreeting } from "./surroundings"
import type { TextLine } from "./textLines"

/** The parts of a pasted recipe, in their usual order. */
export const ROLES = ["preamble", "title", "introduction", "ingredients", "steps", "notes"] as const
export type Role = (typeof ROLES)[number]

export interface LineContext {
  line: TextLine
  previous?: TextLine
  next?: TextLine
  /** The kind of the nearest section label above the line. */
  section?: SectionKind
  /** True for the first line below an ingredients or steps label. */
  followsLabel: boolean
  /** The kind of the nearest ingredients or steps label below the line. */
  nextSection?: SectionKind
  /** False when the vocabulary recognises too few of the text's sentences to judge them. */
  isEnglish: boolean
}

// Scores are relative to leaving the line unplaced, which scores 0.
const KIND_SCORES: Record<TextLine["kind"], { title: number; ingredients: number; steps: number }> =
  {
    measured: { title: -3, ingredients: 4, steps: -2 },
    counted: { title: -1, ingredients: 2.5, steps: -1 },
    unmeasured: { title: -1, ingredients: 2.5, steps: -1 },
    food: { title: 2, ingredients: 1.2, steps: -0.5 },
    phrase: { title: 1.5, ingredients: 0.3, steps: -0.5 },
    heading: { title: 0, ingredients: 0.5, steps: 0.2 },
    instruction: { title: 1, ingredients: -2.5, steps: 3 },
    cookingProse: { title: -1, ingredients: -2, steps: 1 },
    prose: { title: -1.5, ingredients: -2.5, steps: -0.3 },
    conversation: { title: -4, ingredients: -3, steps: -1.5 },
    aside: { title: -9, ingredients: -2, steps: -1 },
    detail: { title: -9, ingredients: -1.5, steps: 0 },
    label: { title: -9, ingredients: -9, steps: -9 },
  }

// The cost of starting each role (inner key) after another (outer key). Others are impossible.
const TRANSITION_COSTS: Record<Role, Partial<Record<Role, number>>> = {
  preamble: { title: 0, ingredients: 0.5, steps: 2.5, notes: 3 },
  title: { introduction: 0, ingredients: 0, steps: 1.5 },
  introduction: { ingredients: 0, steps: 1.5 },
  ingredients: { steps: 0, notes: 0.2 },
  steps: { ingredients: 3.5, notes: 0.2 },
  notes: { ingredients: 4.5, steps: 3 },
}

const MAX_TITLE_WORD_COUNT = 16
const LABEL_WEIGHT = 8

function scoreTitle({ line, previous, next, section }: LineContext): number {
  const wordCount = line.text.split(" ", MAX_TITLE_WORD_COUNT + 1).length
  if (section || wordCount > MAX_TITLE_WORD_COUNT || /^for the /i.test(line.text)) return -Infinity
  let score = KIND_SCORES[line.kind].title
  if (!previous) score += 1.5
  if (line.startsParagraph) score += next?.startsParagraph ? 1.25 : 0.5
  if (isTitleCase(line.text)) score += 0.5
  if (line.marker) score += line.marker === "emphasis" ? 3 : -4
  if (next?.kind === "detail" || /^(?:recipe )?by /i.test(next?.text ?? "")) score += 2
  if (/[.,?]$/.test(line.text)) score -= wordCount > 5 || line.kind === "instruction" ? 4 : 1
  return score
}

/** True for a short line that is set apart from the list above it and leads into a step. */
function introducesSteps({ line, previous, next }: LineContext): boolean {
  if (!previous || line.marker || next?.kind !== "instruction") return false
  if (previous.marker === "bullet") return line.kind === "phrase" || line.kind === "food"
  return line.kind === "phrase" && line.startsParagraph && !previous.startsParagraph
}

function scoreIngredient(context: LineContext): number {
  const { line, section, nextSection } = context
  let score = KIND_SCORES[line.kind].ingredients
  if (line.kind === "instruction" && endsSentence(line.text)) score -= 1.5
  if (introducesSteps(context)) score -= 2
  if (line.marker === "bullet") score += 1
  if (section === "ingredients") score += nextSection === "steps" ? 2 : 0.5
  return score
}

function scoreStep({ line, section, nextSection, isEnglish }: LineContext): number {
  const isForeignSentence = !isEnglish && isSentenceKind(line.kind) && !isGreeting(line.text)
  let score = KIND_SCORES[isForeignSentence ? "instruction" : line.kind].steps
  // "Roast Chicken" and "Mix for dusting" are imperatives only in form.
  if (isForeignSentence || (line.kind === "instruction" && !endsSentence(line.text))) score -= 1.25
  if (getSectionKind(line.text.split(":", 1)[0]) === "notes") score = -0.5
  if (line.marker === "number") score += 3
  if (line.marker === "bullet") score += 1
  if (section === "steps") score += line.kind === "measured" ? 2.25 : 0.25
  if (section === "ingredients" && nextSection === "steps") score -= LABEL_WEIGHT
  return score
}

/** Scores how well a line fits `role`. Higher is better. */
export function scoreRole(context: LineContext, role: Role): number {
  const { line, section, nextSection, followsLabel } = context
  if (followsLabel) return role === section ? 0 : -Infinity
  if (role === "title") return scoreTitle(context)
  if (role !== "ingredients" && role !== "steps") return 0

  const score = role === "ingredients" ? scoreIngredient(context) : scoreStep(context)
  if (section) return section === "notes" ? score - LABEL_WEIGHT : score
  // Text above the first label is usually an introduction, however it reads.
  if (nextSection === role) return Math.min(score, line.kind === "measured" ? 1 : -1)
  return nextSection === "ingredients" && line.marker !== "number" ? score - 1.5 : score
}

/** Scores a line having `role` when the line before it has `previousRole`. */
export function scoreTransition(context: LineContext, previousRole: Role, role: Role): number {
  if (role === previousRole) return role === "title" ? -Infinity : 0
  const { line, previous, section, followsLabel } = context
  let cost = TRANSITION_COSTS[previousRole][role]
  if (cost === undefined) return -Infinity
  if (followsLabel || line.kind === "label") return 0
  if (!previous || previousRole === "title" || role === "title") return -cost
  if (isStyledSubheading(previous, line)) cost += 2
  // A list under the steps label repeats ingredients, unless it is headed as a new component.
  if (section === "steps" && role === "ingredients" && !/^for /i.test(line.text))
    cost += 2 * LABEL_WEIGHT
  const continuesBlock =
    !line.startsParagraph && line.kind !== "heading" && line.marker === previous.marker
  if (continuesBlock) cost += line.marker ? 4 : 1.5
  return -cost
}
