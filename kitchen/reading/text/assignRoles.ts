import { formatHeading } from "../../recipe/sections"
import { parseDetails } from "./parseDetails"
import { ROLES, scoreRole, scoreTransition, type LineContext, type Role } from "./roleScores"
import { parseSectionLabel, type SectionKind } from "./sectionLabels"
import type { TextLine } from "./textLines"

export interface AssignedLine extends TextLine {
  role: Role
}

/** The best sequence of roles that ends in `role`, as a linked list. */
interface RolePath {
  role: Role
  score: number
  previous?: RolePath
}

function isEnglishText(lines: TextLine[]): boolean {
  const instructionCount = lines.filter((line) => line.kind === "instruction").length
  return instructionCount * 4 >= lines.filter((line) => line.kind === "prose").length
}

/** The line that stands for the qualifier of a label: "serves 4", or "For the sauce:". */
function buildQualifierLine(labelLine: TextLine, qualifier: string): TextLine {
  if (parseDetails(qualifier)) return { ...labelLine, kind: "detail", text: qualifier }
  if (/\d/.test(qualifier)) return { ...labelLine, kind: "aside" }
  const text = formatHeading(qualifier[0].toUpperCase() + qualifier.slice(1))
  return { ...labelLine, kind: "heading", text }
}

/** Replaces the ingredients and steps labels by context on the other lines. */
function buildContexts(lines: TextLine[]): LineContext[] {
  const isEnglish = isEnglishText(lines)
  const contexts: LineContext[] = []
  let section: SectionKind | undefined
  let sectionStartIndex = 0
  const appendLine = (line: TextLine): void => {
    const followsLabel = section !== undefined && contexts.length === sectionStartIndex
    contexts.push({ line, previous: contexts.at(-1)?.line, section, followsLabel, isEnglish })
  }

  for (const line of lines) {
    const label = line.kind === "label" ? parseSectionLabel(line.text) : undefined
    section = label?.kind ?? section
    if (!label || label.kind === "notes") {
      appendLine(line)
      continue
    }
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
  const contexts = buildContexts(lines)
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
