import pluralize from "pluralize"
import { parseLine } from "../../amounts/parseLine"
import { tidyLine } from "../../reading/cleanLines"

const SINGULAR_UNIT_PATTERN =
  /^(?:cup|pint|quart|gallon|can|carton|bottle|package|packet|pinch|dash|drop|bunch|slice)$/

export interface IngredientParts {
  amount: string
  unit: string
  name: string
}

function isPluralAmount(amount: string): boolean {
  const { quantity = 0, quantityMax = quantity } = parseLine(`${amount} cups`)
  return quantityMax > 1
}

/** Writes the line of a format that stores an ingredient in columns, with its unit as a code. */
export function formatIngredient({ amount, unit, name }: IngredientParts): string {
  const needsPlural = SINGULAR_UNIT_PATTERN.test(unit) && isPluralAmount(amount)
  return tidyLine(`${amount} ${needsPlural ? pluralize(unit) : unit} ${name}`)
}
