import { findUnit } from "../amounts/units"
import { hasTrait } from "./food"
import { matchLine } from "./matchLine"
import { createTokenSet } from "./tokenizeFoodText"
import { getCupGrams } from "./weighLine"

// An allow list, because any unknown word may change the density: "puffed quinoa", "whipped butter".
const DENSITY_NEUTRAL_WORDS = createTokenSet(`
  organic pure natural good quality fresh freshly plain regular raw ripe uncooked dried whole
  white yellow golden light dark red green sharp mild mature extra virgin full fat
  unsalted salted unsweetened unbleached bleached granulated unsulphured runny clear creamy smooth
  cold chilled softened soft melted cooled room temperature divided level leveled spooned
  packed firmly toasted roasted blanched shelled pitted seedless rinsed
  chopped coarsely roughly finely shredded grated crumbled diced halved
  cheese nut powder kernel piece half  of a an one two three four half quarter third and plus about ( ) ,
`)

const DENSITY_CHANGING_SUFFIXES = createTokenSet(`
  or cooked whipped mashed pureed ground sliced flaked slivered crushed heaped heaping loosely gluten
`)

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
    !line.trailingTokens.some((token) => DENSITY_CHANGING_SUFFIXES.has(token))
  return isConfident ? getCupGrams(line) : undefined
}
