import { normalizeDecimals } from "../../amounts/normalizeDecimals"
import { findUnit } from "../../amounts/units"
import { formatHeading } from "../../recipe/sections"
import { type ParsedRecipe, attachImages } from "../parsedRecipe"
import { buildDraft } from "./buildDraft"
import { formatIngredient } from "./formatIngredient"
import {
  type JsonObject,
  readEmbeddedImages,
  readObjects,
  readString,
  readStrings,
} from "./jsonFields"

/** The other quantity types, such as CUP and PINCH, are their unit's name in capitals. */
const UNITS_BY_QUANTITY_TYPE = new Map(
  Object.entries({
    ITEM: "",
    RECIPE: "",
    TEASPOON: "tsp",
    TABLESPOON: "tbsp",
    FLUID_OUNCE: "fl oz",
    OUNCE: "oz",
    POUND: "lb",
    GRAMS: "g",
    KGS: "kg",
    MILLS: "ml",
    CENTILITER: "cl",
    DECILITER: "dl",
    LITRES: "l",
  }),
)

function readOrderedRows(value: unknown): JsonObject[] {
  const getOrder = ({ order }: JsonObject): number => Number(readString(order)) || 0
  return readObjects(value).sort((first, second) => getOrder(first) - getOrder(second))
}

/** Crouton stores a third of a cup as 0.3333. Metric amounts stay decimal, and are not rounded. */
function formatAmount(amount: number, unit: string): string {
  const isDecimal = Number.isInteger(amount) || findUnit(unit)?.isMetric
  return isDecimal ? `${Number(amount.toFixed(3))}` : normalizeDecimals(amount.toFixed(4))
}

function readIngredient(row: JsonObject): string {
  const name = readString(readObjects(row.ingredient)[0]?.name)
  const [quantity = {}] = readObjects(row.quantity)
  const quantityType = readString(quantity.quantityType)
  if (quantityType === "SECTION") return formatHeading(name)
  const unit = UNITS_BY_QUANTITY_TYPE.get(quantityType) ?? quantityType.toLowerCase()
  const amounts = [...new Set(readStrings([quantity.amount, quantity.secondaryAmount]))]
    .map(Number)
    .filter((amount) => amount > 0)
    .map((amount) => formatAmount(amount, unit))
  return formatIngredient({ amount: amounts.join("-"), unit, name })
}

export function readCroutonRecipe(recipe: JsonObject): ParsedRecipe | undefined {
  const hasCroutonRows =
    readObjects(recipe.ingredients).some((row) => readObjects(row.ingredient).length > 0) ||
    readObjects(recipe.steps).some((row) => "isSection" in row)
  if (!("name" in recipe) || !(hasCroutonRows || "folderIDs" in recipe)) return undefined
  const draft = buildDraft({
    title: readString(recipe.name),
    ingredients: readOrderedRows(recipe.ingredients).map(readIngredient),
    steps: readOrderedRows(recipe.steps).map(({ step, isSection }) =>
      isSection === true ? formatHeading(readString(step)) : readString(step),
    ),
    notes: readStrings(recipe.notes),
    sources: readStrings([recipe.webLink, recipe.sourceName]),
    yields: readStrings(recipe.serves),
    prepTime: readString(recipe.duration),
    cookTime: readString(recipe.cookingDuration),
    categoryNames: readStrings(readObjects(recipe.tags).map((tag) => tag.name)),
  })
  return attachImages(draft, readEmbeddedImages(recipe.images))
}
