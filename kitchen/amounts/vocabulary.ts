/** The set of the whitespace-separated words in `text`. */
export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/))
}

export const ARTICLES = createWordSet("a an")
export const DASHES = createWordSet("- – — ‐ ‑ −")
export const RANGE_SEPARATORS: ReadonlySet<string> = new Set([...DASHES, "to", "or", "~"])
export const MULTIPLICATION_SIGNS = createWordSet("x × *")

/** Words between a number and its unit or noun: "2 heaped tsp", "1 large onion". */
export const SIZE_WORDS =
  createWordSet(`large lg lge medium med md small sm big huge jumbo extra-large xl
  medium-size medium-sized medium-large small-medium large-sized small-sized good-sized size sized
  thumb-size thumb-sized thin thick scant heaped heaping level rounded generous good`)

/** Words before a number that do not change it: "about 2 cups". */
export const APPROXIMATION_WORDS = createWordSet(`about approx approximately around roughly ca ~ ≈ .
  scant generous heaped heaping good just over under up least weighing`)

/** Participles that say what the cook does to a food, and not which food it is. */
export const PREPARATION_WORDS = createWordSet(`beaten boiled boned bruised chilled chopped cleaned
  cooked cooled cored crumbled crushed cubed defrosted deseeded deveined diced drained grated halved
  hulled juiced julienned mashed melted minced packed peeled picked pulverized quartered refrigerated rinsed
  scrubbed seeded shaved shelled shredded shucked sieved sifted sliced slivered smashed snipped
  soaked softened squeezed stemmed strained thawed toasted torn trimmed warmed washed whisked zested`)

export const PREPARATION_ADVERBS = createWordSet(`coarsely diagonally finely firmly freshly lightly
  loosely roughly slightly thickly thinly tightly very well`)

/** Adjectives that cannot be a food's whole name, so the name continues after them. */
export const ADJECTIVES: ReadonlySet<string> = new Set([
  "bone in",
  "skin on",
  ...createWordSet(`black blanched bone-in boneless brown canned coarse cold
  creamy crisp crusty dark dried dry extra fine firm free-range fresh frozen full-fat golden green ground
  homemade hot lean leftover light low-fat low-sodium lukewarm mild natural neutral nonfat organic pink pitted
  plain purple quick raw red ripe roasted rustic salted seedless skin-on skinless skinned smoked smooth soft
  sour stale store-bought strong sweet sweetened tart tender unbleached uncooked unpeeled
  unsalted unsweetened warm white whole yellow young`),
])

export const COOKWARE_WORDS = createWordSet(`pan pans dish dishes skillet casserole ramekin ramekins
  mould moulds mold molds basin bowl saucepan tray springform`)
