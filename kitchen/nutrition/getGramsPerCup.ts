import { findUnit } from "../amounts/units"
import { hasTrait } from "./food"
import { findFoodByName } from "./foodTable"
import { type MatchedLine, matchLine } from "./matchLine"
import { createTokenSet } from "./tokenizeFoodText"
import { getCupGrams } from "./weighVolume"

// An allow list, because any unknown word may change the density: "puffed quinoa", "whipped butter".
const DENSITY_NEUTRAL_WORDS = createTokenSet(`
  organic pure natural good quality fresh freshly plain regular raw ripe uncooked whole
  white yellow golden light dark red green sharp mild mature extra virgin full fat
  unsalted salted unsweetened unbleached bleached granulated unsulphured runny clear creamy smooth
  cold chilled softened soft cooled room temperature divided level leveled spooned
  firmly toasted roasted blanched shelled pitted seedless rinsed
  chopped coarsely roughly finely shredded grated crumbled diced halved
  cheese nut kernel piece of a an one two three four half quarter third and plus about ( ) ,
`)

const DENSITY_CHANGING_SUFFIXES = createTokenSet(`
  or cooked whipped mashed pureed ground sliced flaked slivered crushed heaped heaping loosely gluten
  dried puffed
`)

/** True where the words after the name may change the food: "sugar, powdered", "flour (coconut)". */
function isRedefinedBySuffix({ food, trailingTokens }: MatchedLine): boolean {
  const words = trailingTokens.filter((token) => /[a-z]/.test(token) && !findUnit(token))
  const redefinedFoods = [
    words.find((word) => !DENSITY_NEUTRAL_WORDS.has(word)) ?? "",
    ...words.flatMap((word) => food.names.map((name) => `${word} ${name}`)),
  ].flatMap((name) => findFoodByName(name) ?? [])
  return (
    words.some((word) => DENSITY_CHANGING_SUFFIXES.has(word)) ||
    redefinedFoods.some((other) => other.portions.cup !== food.portions.cup)
  )
}

/**
 * The weight of a US cup of the food in the ingredient line `raw`. Undefined unless the line names
 * exactly one food, cooks weigh that food, and nothing in the line may change its density.
 */
export function getGramsPerCup(raw: string): number | undefined {
  const line = matchLine(raw)
  if (!line || !hasTrait(line.food, "weighed") || line.mentions.length > 1) return undefined
  const [{ isExact, modifiers }] = line.mentions
  const isAccountedFor = (token: string): boolean =>
    DENSITY_NEUTRAL_WORDS.has(token) ||
    findUnit(token) !== undefined ||
    `cup ${token}` in line.food.portions
  const isConfident =
    isExact &&
    [...line.leadingTokens, ...modifiers].every(isAccountedFor) &&
    !isRedefinedBySuffix(line)
  return isConfident ? getCupGrams(line) : undefined
}
