import {
  LINE_BREAK_PATTERN,
  stripBullet,
  stripStepNumber,
  tidyLine,
} from "@/kitchen/reading/cleanLines"
import { type EditorLine, type LineListName, createEditorLine } from "@/validators/editorValues"

/**
 * The rows that replace `line` once its field holds `text`. A line break, from Enter or from a
 * paste, starts a new row; pasted bullets, step numbers and blank lines are dropped.
 */
export function splitTypedLine(
  line: EditorLine,
  text: string,
  listName: LineListName,
): EditorLine[] {
  const parts = text.split(LINE_BREAK_PATTERN)
  if (parts.length === 1) return [{ ...line, text }]

  const stripMarker = listName === "steps" ? stripStepNumber : stripBullet
  const [firstLine, ...otherLines] = parts
    .map((part) => stripMarker(tidyLine(part)))
    .filter((part, index) => part !== "" || index === parts.length - 1)
    .map(createEditorLine)
  return [
    { ...line, text: firstLine.text, isHeading: line.isHeading || firstLine.isHeading },
    ...otherLines,
  ]
}
