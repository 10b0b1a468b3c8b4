import { formatHeading } from "../../recipe/sections"
import { isSentenceKind } from "./classifyLine"
import { capitalizeText } from "./letterCase"
import { parseDetails } from "./parseDetails"
import { ROLES, scoreRole, scoreTransition, type LineContext, type Role } from "./roleScores"
import { parseSectionLabel, type SectionKind } from "./sectionLabels"
import type { TextLine } from "./textLines"
import { listWords } from "./vocabulary"

export interface AssignedLine extends TextLine {
  role: Role
}

/** The best sequence of roles that ends in `role`, as a linked list. */
interface RolePath {
  role: Role
  score: number
  previous?: RolePath
}

const ENGLISH_WORD_PATTERN = /^(?:the|and|with|until|you|into|it|is|are)$/
const MIN_ENGLISH_WORD_SHARE = 0.03

function isEnglishText(lines: TextLine[]): boolean {
  const sentences = lines.filter((line) => isSentenceKind(line.kind))
  const instructions = sentences.filter((line) => line.kind === "instruction")
  if (2 * instructions.length >= sentences.length) return true
  const words = sentences.flatMap((line) => listWords(line.text))
  const englishWords = words.filter((word) => ENGLISH_WORD_PATTERN.test(word))
  return englishWords.length >= words.length * MIN_ENGLISH_WORD_SHARE
}

/** The line that stands for the qualifier of a label: "serves 4", or "For the sauce:". */
function buildQualifierLine(labelLine: TextLine, qualifier: string): TextLine {
  if (parseDetails(qualifier)) return { ...labelLine, kind: "detail", text: qualifier }
  if (/\d/.test(qualifier)) return { ...labelLine, kind: "aside" }
  const text = formatHeading(capitalizeText(qualifier))
  return { ...labelLine, kind: "heading", text }
}

/** Above the recipe, "Tips" opens no section and "How to make scones" is a name. */
function demoteLeadingLabels(lines: TextLine[]): TextLine[] {
  let isAboveRecipe = true
  return lines.map((line) => {
    const label = line.kind === "label" ? parseSectionLabel(line.text) : undefined
    if (isAboveRecipe && label?.namesDish) return { ...line, kind: "food" }
    if (isAboveRecipe && label?.kind === "notes") return { ...line, kind: "aside" }
    if (label || line.kind === "measured") isAboveRecipe = false
    return line
  })
}

/** Replaces the ingredients and steps labels by context on the other lines. */
function buildContexts(lines: TextLine[]): LineContext[] {
  const isEnglish = isEnglishText(lines)
  const contexts: LineContext[] = []
  let section: SectionKind | undefined
  let sectionStartIndex = 0
  const isAtSectionStart = (): boolean => contexts.length === sectionStartIndex
  const appendLine = (line: TextLine): void => {
    const followsLabel = isAtSectionStart() && section !== undefined && section !== "notes"
    const previousContext = contexts.at(-1)
    if (previousContext) previousContext.next = line
    contexts.push({ line, previous: previousContext?.line, section, followsLabel, isEnglish })
  }

  for (const line of lines) {
    const label = line.kind === "label" ? parseSectionLabel(line.text) : undefined
    if (!label || label.kind === "notes") {
      section = label?.kind ?? section
      appendLine(line)
      continue
    }
    // "Ingredients" directly above "Method" is a pair of tabs, which labels nothing.
    const isTab = isAtSectionStart() && section === "ingredients" && label.kind === "steps"
    section = isTab ? undefined : label.kind
    for (const context of contexts.slice(sectionStartIndex)) context.nextSection = label.kind
    sectionStartIndex = contexts.length
    if (label.qualifier) appendLine(buildQualifierLine(line, label.qualifier))
  }
  return contexts
}

function selectBestPath(paths: RolePath[]): RolePath {
  return paths.reduce((best, path) => (path.score > best.score ? path : best))
}

/** Assigns the sequence of roles with the highest total score, by the Viterbi algorithm. */
export function assignRoles(lines: TextLine[]): AssignedLine[] {
  const contexts = buildContexts(demoteLeadingLabels(lines))
  let paths: RolePath[] = [{ role: "preamble", score: 0 }]
  for (const context of contexts) {
    const previousPaths = paths
    paths = ROLES.map((role) => {
      const roleScore = scoreRole(context, role)
      const candidates = previousPaths.map((previous) => ({
        role,
        previous,
        score: previous.score + scoreTransition(context, previous.role, role) + roleScore,
      }))
      return selectBestPath(candidates)
    })
  }

  const roles: Role[] = []
  for (let path = selectBestPath(paths); path.previous; path = path.previous) roles.push(path.role)
  return roles.reverse().map((role, index) => ({ ...contexts[index].line, role }))
}
