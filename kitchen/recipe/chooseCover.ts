import pluralize from "pluralize"

import { foldText } from "../text/foldText"

/**
 * Singular terms, separated by white space. "_" joins a two-word term, which overrides its second
 * word. A term that ends in "$" matches only as the last word: "Iced Coffee", not "Coffee Whip".
 */
const TERMS_BY_COVER = {
  soup: `soup broth$ chowder bisque gazpacho minestrone borscht consomme gumbo ramen pho laksa
    bouillabaisse vichyssoise mulligatawny soupe sopa`,
  cake: `cake cheesecake cupcake shortcake fruitcake sponge gateau torte brownie blondie muffin
    gingerbread parkin pavlova tiramisu swiss_roll jelly_roll`,
  bread: `bread loaf roll bun scone bagel baguette brioche challah ciabatta focaccia sourdough
    cornbread flatbread breadstick naan pitta pita teacake sandwich toastie english_muffin`,
  pie: `pie tart tarte tartlet quiche flan galette crumble cobbler strudel pasty pastry turnover
    apple_crisp sausage_roll`,
  cookies: `cookie biscuit shortbread biscotti macaroon macaron snickerdoodle gingersnap flapjack
    oatcake gingerbread_man`,
  salad: "salad salade slaw coleslaw tabbouleh panzanella vinaigrette",
  roast: `roast$ chicken turkey duck goose pheasant beef pork lamb veal venison ham gammon brisket
    meatloaf meat_loaf`,
  fish: `fish salmon tuna cod haddock trout mackerel halibut bass bream plaice sole hake snapper
    tilapia catfish swordfish sardine kipper seafood prawn shrimp crab lobster mussel scallop clam
    fishcake crabcake fish_cake crab_cake salmon_cake tuna_cake cod_cake salmon_loaf
    prawn_cocktail shrimp_cocktail`,
  pasta: `pasta spaghetti macaroni mac lasagne lasagna linguine fettuccine tagliatelle pappardelle
    penne rigatoni fusilli ziti orzo ravioli tortellini cannelloni gnocchi noodle carbonara
    bolognese`,
  breakfast: `breakfast$ egg$ omelette omelet frittata shakshuka pancake waffle crepe hash benedict
    french_toast potato_cake griddle_cake`,
  drink: `drink$ tea$ coffee$ cocoa$ chai$ latte$ cider$ wine$ punch$ juice$ lemonade$ eggnog$
    cocktail$ smoothie milkshake cordial toddy hot_chocolate$`,
  preserves: "jam$ jelly$ marmalade$ chutney$ pickle$ relish preserve conserve compote lemon_curd$",
  pot: `stew casserole curry chili$ chilli$ hotpot goulash tagine stroganoff cassoulet ratatouille
    bourguignon jambalaya masala korma dal dhal risotto paella biryani gravy stock$ sauce meatball
    dumpling con_carne cabbage_roll`,
  bowl: `pudding custard mousse trifle fudge sorbet ice_cream icing frosting dressing dip salsa
    hummus porridge granola stuffing marinade rice bowl taco fajita enchilada burger stir_fry
    oatmeal pizza burrito quesadilla wrap fritter
    spring_roll egg_roll rice_cake fruit_cocktail spaghetti_squash`,
}

export type CoverName = keyof typeof TERMS_BY_COVER

const NEUTRAL_COVERS: CoverName[] = ["pot", "bowl"]
const NEGATION_PATTERN = /\b(?:no|without) [a-z]+/g
const PHRASE_SEPARATOR_PATTERN = /[():|–—]| - | for /
// Introduces a side or a sauce. "All in One" and "Melt in the Mouth" describe the dish itself.
const PREPOSITION_PATTERN = / (?:with|w\/|on|over|in(?! (?:one|your|the mouth)\b)) /

function buildTermIndex(): Map<string, CoverName> {
  const termIndex = new Map<string, CoverName>()
  for (const cover of Object.keys(TERMS_BY_COVER) as CoverName[]) {
    for (const term of TERMS_BY_COVER[cover].split(/\s+/)) {
      const pluralTerm = term.replace(/[a-z]+(?=\$?$)/, (lastWord) => pluralize(lastWord))
      termIndex.set(term, cover).set(pluralTerm, cover)
    }
  }
  return termIndex
}

const COVER_BY_TERM = buildTermIndex()

/** Returns the cover of the phrase's head noun: the last known term before any preposition. */
function findHeadNounCover(phrase: string): CoverName | undefined {
  const words = phrase.split(PREPOSITION_PATTERN, 1)[0].match(/[a-z]+/g) ?? []
  if (words[words.length - 1] === "recipe") words.pop()
  for (let index = words.length - 1; index >= 0; index--) {
    const terms = index > 0 ? [`${words[index - 1]}_${words[index]}`, words[index]] : [words[index]]
    const suffix = index === words.length - 1 ? "$" : ""
    for (const term of terms) {
      const cover = COVER_BY_TERM.get(term) ?? COVER_BY_TERM.get(term + suffix)
      if (cover) return cover
    }
  }
  return undefined
}

function chooseNeutralCover(foldedTitle: string): CoverName {
  const checksum = [...foldedTitle].reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return NEUTRAL_COVERS[checksum % NEUTRAL_COVERS.length]
}

/** Chooses the drawing for a recipe that has no photo. The result depends only on `title`. */
export function chooseCover(title: string): CoverName {
  const foldedTitle = foldText(title).replace(/\s+/g, " ").trim()
  for (const phrase of foldedTitle.split(PHRASE_SEPARATOR_PATTERN)) {
    const cover = findHeadNounCover(phrase.replace(NEGATION_PATTERN, ""))
    if (cover) return cover
  }
  return chooseNeutralCover(foldedTitle)
}
