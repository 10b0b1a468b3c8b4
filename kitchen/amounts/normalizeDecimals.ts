import { formatQuantity } from "./formatQuantity"

/** Rewrites a website's floating-point amounts, such as "0.66666668653488", as fractions. */
export function normalizeDecimals(line: string): string {
  return line.replace(/\b\d{1,4}\.\d{4,20}\b/g, (decimal) => formatQuantity(Number(decimal), "tsp"))
}
