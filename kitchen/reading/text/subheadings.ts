import { formatHeading, isHeading } from "../../recipe/sections"
import { endsSentence } from "../cleanLines"
import { isUpperCase } from "./letterCase"
import type { TextLine } from "./textLines"

const COMPONENT_PATTERN =
  /^(?:the )?(?:assembly|base|batter|cake|crumble|crust|dough|dressing|filling|frosting|garnish|glaze|icing|marinade|pastry|sauce|sponge|streusel|toppings?|to (?:serve|finish|decorate|assemble)|.+ (?:ingredients|instructions|directions))$/i

function canBeSubheading(line: TextLine): boolean {
  return !endsSentence(line.text) && isHeading(formatHeading(line.text))
}

/** True when the wording, case or emphasis of `line` makes it a heading for `next`. */
export function isStyledSubheading(line: TextLine, next: TextLine): boolean {
  if (!canBeSubheading(line)) return false
  if (line.kind === "heading" || line.marker === "emphasis") return true
  if (line.marker || line.text.includes(":")) return false
  if (isUpperCase(line.text) && !isUpperCase(next.text)) return true
  if (line.kind === "instruction" || next.kind === "food" || next.kind === "phrase") return false
  return COMPONENT_PATTERN.test(line.text)
}

/** Within one list, a short unmarked line above a marked item is a heading too. */
export function isSubheading(line: TextLine, next: TextLine): boolean {
  const precedesMarkedItem = !line.marker && (next.marker === "bullet" || next.marker === "number")
  return (
    isStyledSubheading(line, next) ||
    (precedesMarkedItem && !line.text.includes(":") && canBeSubheading(line))
  )
}
