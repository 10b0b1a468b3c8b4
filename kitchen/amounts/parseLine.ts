import { parseIngredient } from "parse-ingredient"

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
    unit: parsed?.unitOfMeasureID ?? undefined,
    name: parsed?.description ?? raw,
  }
}
