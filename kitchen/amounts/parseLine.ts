import { parseIngredient } from "parse-ingredient"
import { findUnit } from "./units"

export interface ParsedLine {
  quantity?: number
  quantityMax?: number
  /** Canonical and singular: tsp, tbsp, cup, fl oz, pint, quart, gallon, ml, l, g, kg, oz, lb, can… */
  unit?: string
  name: string
}

export function parseLine(raw: string): ParsedLine {
  const [parsed] = parseIngredient(raw)
  return {
    quantity: parsed?.quantity ?? undefined,
    quantityMax: parsed?.quantity2 ?? undefined,
    unit: findUnit(parsed?.unitOfMeasureID ?? undefined)?.id,
    name: parsed?.description ?? raw,
  }
}
