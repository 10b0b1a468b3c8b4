import { foldText } from "../../text/foldText"

function toWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/))
}

/** Imperatives that are rare outside a recipe. */
export const COOKING_VERBS = toWordSet(`
  bake baste beat blanch blend blitz boil braise broil caramelise caramelize chill chop combine cook
  crimp deep-fry defrost deglaze deseed dissolve drain dredge fry garnish grate knead ladle marinate
  mash melt microwave mix parboil poach pour pre-heat preheat refrigerate reheat rinse saute scald
  sear serve shred sieve sift simmer skim soak stir stir-fry strain thaw thicken toss whip whisk
  whizz
`)

/** Imperatives that are common in a method, and also elsewhere. */
export const GENERAL_VERBS = toWordSet(`
  add adjust allow alternate apply arrange assemble attach begin break bring brush build carve check
  choose clean close coat continue cover crack crush cut decorate discard distribute divide do don't
  dump dust eat empty enjoy ensure fill finish flake flatten flip fold follow form freeze frost
  gather get grab grind halve heat increase insert invert keep lay leave let lift line loosen make
  measure moisten move open pat pile pipe place position prep prepare press prick process pull pulse
  push put reduce remove repeat replace reserve rest return run scatter scrape scrub seal season
  secure select separate set shake shape skewer slide slit smear soften split stack start store
  submerge swirl take taste tear thread throw tie tip transfer trim turn twist uncover unmold unroll
  use wait wash weigh wipe work
`)

/** Words that start both steps and ingredient lines: "Brown the beef", "Brown sugar". */
export const AMBIGUOUS_VERBS = toWordSet(`
  brown butter cool core cream crumble cube dice dip dot dress drizzle drop dry flour glaze grease
  grill ice juice layer lower mince oil pack peel pit plate pop portion pound puree quarter roast
  roll rub salt sandwich scoop score slice smash smoke smooth spoon spray spread sprinkle squeeze
  steam stew stuff toast top warm wrap zest
`)

/** Words that can precede the imperative of a step. */
export const ADVERBS = toWordSet(`
  also and carefully coarsely evenly finally finely first generously gently gradually immediately
  just lastly lightly meanwhile next now optional optionally quickly roughly simply slowly then
  thinly thoroughly very
`)

/** Words that open a clause before the imperative: "In a bowl, mix". */
export const CLAUSE_OPENERS = toWordSet(`
  about after as at before for if in into on once to using when while with working
`)

/** Words that a sentence has and the name of a food lacks. */
export const FUNCTION_WORDS = toWordSet(`
  a all an at both each in into it on onto out over the them together until up well with your
`)

/** Staple foods, in the singular. They are evidence of a recipe, and no full list. */
export const FOOD_WORDS = toWordSet(`
  almond apple avocado bacon banana basil bean beef berry biscuit bread breadcrumb broccoli broth
  butter buttermilk cabbage carrot celery cheddar cheese chicken chickpea chili chilli chive
  chocolate cilantro cinnamon cocoa coconut coffee coriander corn cream cucumber cumin dill egg fish
  flour fruit garlic gin ginger ham herb honey ice jam juice ketchup lamb lard leek lemon lentil
  lettuce lime margarine mayonnaise meat milk mince mint mushroom mustard noodle nut nutmeg oat oil
  oleo olive onion orange oregano paprika parmesan parsley pasta pastry pea peach pear pecan pepper
  pork potato prawn raisin rice rosemary rum salmon salt sauce sausage seed shortening shrimp soda
  soup spaghetti spice spinach steak stock sugar sultana syrup thyme tofu tomato tortilla tuna
  turkey vanilla vegetable vinegar walnut water wine yeast yoghurt yogurt yolk
`)

/** Equipment, mixtures and states that a method mentions. */
export const KITCHEN_WORDS = toWordSet(`
  airtight baked baking batter blender boiling bowl browned consistency cooked cooker cooking crisp
  crispy degree dish dough dressing filling finger flavor flavour fork freezer fridge golden hand
  heat ingredient knife leftover lid liquid minute mixer mixture oven pan pot refrigerator salad
  saucepan served serving skillet tablespoon taste teaspoon temperature tender texture thick tin
  tray
`)

/** Lists the words of `text`, folded by `foldText`. */
export function listWords(text: string): string[] {
  return foldText(text).match(/\p{L}+(?:['-]\p{L}+)*/gu) ?? []
}

/** Counts the `words` that are in `vocabulary`, as written or without a plural ending. */
export function countWords(words: string[], vocabulary: ReadonlySet<string>): number {
  return words.filter(
    (word) =>
      vocabulary.has(word) ||
      (word.endsWith("s") && vocabulary.has(word.slice(0, word.endsWith("oes") ? -2 : -1))),
  ).length
}
