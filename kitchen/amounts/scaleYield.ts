import { isCookwareSize } from "./findAmounts"
import { type Amount, readAmount } from "./readAmount"
import { scaleLine } from "./scaleLine"
import { type Token, tokenize } from "./tokenize"
import { getUnitSize } from "./units"

const STATEMENT_START_PATTERN = /(?=\b(?:serves|makes|feeds|yields|enough for)\b)/i

/** The first amount, where the article of "feeds a crowd" is not one. */
function findYieldAmount(tokens: readonly Token[]): Amount | undefined {
  for (const [index, token] of tokens.entries()) {
    const amount = readAmount(tokens, index)
    if (amount && (token.kind === "number" || amount.unit || amount.itemSize)) return amount
  }
  return undefined
}

function scaleStatement(statement: string, factor: number): string {
  const tokens = tokenize(statement)
  const amount = findYieldAmount(tokens)
  if (!amount) return statement
  const { start } = tokens[amount.startIndex]
  // A yield of "9x13 pan" is one such pan.
  const isPanSize =
    amount.isDimension || (getUnitSize(amount.unit) && isCookwareSize(tokens, amount))
  const count = isPanSize && factor !== 1 ? "1 x " : ""
  return statement.slice(0, start) + scaleLine(count + statement.slice(start), factor)
}

/** `yieldText`, such as "makes 2 1/2 cups" or "1 loaf", with its amounts multiplied by `factor`. */
export function scaleYield(yieldText: string, factor: number): string {
  return yieldText
    .split(STATEMENT_START_PATTERN)
    .map((statement) => scaleStatement(statement, factor))
    .join("")
}
