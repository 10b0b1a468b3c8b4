import { endsSentence } from "../cleanLines"
import { getSectionKind, type SectionKind } from "./sectionLabels"
import type { TextLine } from "./textLines"

/** The parts of a pasted recipe, in their usual order. */
export const ROLES = ["preamble", "title", "introduction", "ingredients", "steps", "notes"] as const
export type Role = (typeof ROLES)[number]

export interface LineContext {
  line: TextLine
  previous?: TextLine
  /** The kind of the nearest section label above the line. */
  section?: SectionKind
  followsLabel: boolean
  /** The kind of the nearest ingredients or steps label below the line. */
  nextSection?: SectionKind
  /** False when the vocabulary recognises too few of the text's sentences to judge them. */
  isEnglish: boolean
}

// Scores are log-odds against the line being unplaced text, which scores 0.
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
    aside: { title: -9, ingredients: -1, steps: -1 },
    detail: { title: -9, ingredients: -0.5, steps: 0 },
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
const LABEL_BONUS = 8

function isTitleCase(words: string[]): boolean {
  return words.every((word, index) => (index > 0 && word.length < 5) || !/^\p{Ll}/u.test(word))
}

function scoreTitle({ line, previous, section }: LineContext): number {
  const words = line.text.split(" ", MAX_TITLE_WORD_COUNT + 1)
  if (section || words.length > MAX_TITLE_WORD_COUNT || /^for the /i.test(line.text))
    return -Infinity
  let score = KIND_SCORES[line.kind].title
  if (!previous) score += 1.5
  if (line.startsParagraph) score += 0.5
  if (isTitleCase(words)) score += 0.5
  if (line.marker) score += line.marker === "emphasis" ? 3 : -4
  if (/[.,?]$/.test(line.text)) score -= words.length > 5 || line.kind === "instruction" ? 3 : 1
  return score
}

function scoreIngredient({ line, section, nextSection }: LineContext): number {
  let score = KIND_SCORES[line.kind].ingredients
  if (line.marker === "bullet") score += 1
  if (section === "ingredients") score += nextSection === "steps" ? 2 : 0.5
  return score
}

function scoreStep({ line, section, nextSection, isEnglish }: LineContext): number {
  let score = KIND_SCORES[!isEnglish && line.kind === "prose" ? "cookingProse" : line.kind].steps
  // "Roast Chicken" and "Mix for dusting" are imperatives only in form.
  if (line.kind === "instruction" && !endsSentence(line.text)) score -= 1
  if (getSectionKind(line.text.split(":", 1)[0]) === "notes") score = -0.5
  if (line.marker === "number") score += 3
  if (line.marker === "bullet") score += 1
  if (section === "steps") score += 0.25
  if (section === "ingredients" && nextSection === "steps") score -= LABEL_BONUS
  return score
}

/** Scores how well a line fits `role`. Higher is better. */
export function scoreRole(context: LineContext, role: Role): number {
  if (role === "title") return scoreTitle(context)
  if (role !== "ingredients" && role !== "steps") return 0
  const { line, section, nextSection, followsLabel } = context
  const score = role === "ingredients" ? scoreIngredient(context) : scoreStep(context)
  if (section === "notes") return score - LABEL_BONUS
  if (!section && nextSection === role) return Math.min(score, line.kind === "measured" ? 1 : -1)
  if (!section && nextSection === "ingredients" && line.marker !== "number") return score - 1.5
  return followsLabel && section === role ? score + LABEL_BONUS : score
}

/** Scores a line having `role` when the line before it has `previousRole`. */
export function scoreTransition(context: LineContext, previousRole: Role, role: Role): number {
  if (role === previousRole) return role === "title" ? -Infinity : 0
  const { line, previous, followsLabel } = context
  let cost = TRANSITION_COSTS[previousRole][role]
  if (cost === undefined) return -Infinity
  if (followsLabel || line.kind === "label") return 0
  if (!previous || previousRole === "title" || role === "title") return -cost
  if (previous.kind === "heading" || previous.marker === "emphasis") cost += 2
  if (!line.startsParagraph && line.marker === previous.marker) cost += line.marker ? 4 : 1.5
  return -cost
}
