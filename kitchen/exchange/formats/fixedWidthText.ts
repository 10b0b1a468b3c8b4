import { LINE_BREAK_PATTERN, endsSentence, tidyLine } from "../../reading/cleanLines"
import { isHeading } from "../../recipe/sections"

const TAB_WIDTH = 8
/** A longer line was not wrapped by the program that wrote it. */
const MAX_WRAPPED_LINE_LENGTH = 100

function expandTabs(line: string): string {
  return line
    .split("\t")
    .reduce((text, cell) => text + " ".repeat(TAB_WIDTH - (text.length % TAB_WIDTH)) + cell)
}

/** Splits `text` into lines in which each character takes one column. */
export function splitColumnLines(text: string): string[] {
  return text
    .normalize("NFC")
    .replace(/\r\r\n/g, "\n")
    .replace(/[\u00a0\u2007\u202f]/g, " ")
    .replace(/[\u0000\u001a\u200b\ufeff]/g, "")
    .split(LINE_BREAK_PATTERN)
    .map((line) => expandTabs(line).trimEnd())
}

/** Starts a group at each line for which `isStart` is true. Lines before the first are left out. */
export function groupLines(
  lines: readonly string[],
  isStart: (line: string, index: number) => boolean,
): string[][] {
  const groups: string[][] = []
  lines.forEach((line, index) => {
    if (isStart(line, index)) groups.push([])
    groups.at(-1)?.push(line)
  })
  return groups
}

/** Splits `lines` around the first match, which is left out. With no match, all are `before`. */
export function splitAtLine(
  lines: readonly string[],
  isMatch: (line: string) => boolean,
): [before: string[], after: string[]] {
  const index = lines.findIndex(isMatch)
  return index < 0 ? [[...lines], []] : [lines.slice(0, index), lines.slice(index + 1)]
}

/** Lists the runs of non-blank lines. */
export function listBlocks(lines: readonly string[]): string[][] {
  return groupLines(lines, (line, index) => line !== "" && !lines[index - 1]).map((block) =>
    block.filter(Boolean),
  )
}

/** Joins hard-wrapped lines into one string for each paragraph. */
export function unwrapParagraphs(lines: readonly string[]): string[] {
  return listBlocks(lines.map(tidyLine)).flatMap((block) => {
    const startsParagraph = (_line: string, index: number): boolean =>
      index === 0 ||
      (index === 1 && isHeading(block[0])) ||
      (block[index - 1].length > MAX_WRAPPED_LINE_LENGTH && endsSentence(block[index - 1]))
    return groupLines(block, startsParagraph).map((paragraph) => paragraph.join(" "))
  })
}

/** Returns the words of a line such as "-----SAUCE-----" or "***Sauce***". */
export function readRuledHeading(line: string): string | undefined {
  const text = tidyLine(line)
  if (text.length > MAX_WRAPPED_LINE_LENGTH) return undefined
  return /^[-*=]{2,} ?([^-*= ](?:.*[^-*= ])?) ?[-*=]{2,}$/.exec(text)?.[1]
}
