import { findUnit } from "../../amounts/units"
import {
  ADJECTIVES,
  COOKWARE_WORDS,
  PREPARATION_ADVERBS,
  PREPARATION_WORDS,
  SIZE_WORDS,
  createWordSet,
} from "../../amounts/vocabulary"
import {
  ADVERBS,
  AMBIGUOUS_VERBS,
  CLAUSE_OPENERS,
  COOKING_VERBS,
  FOOD_WORDS,
  FUNCTION_WORDS,
  GENERAL_VERBS,
  KITCHEN_WORDS,
  countWords,
  listWords,
} from "../text/vocabulary"

/** What a recipe's title calls the finished dish, in the singular. */
const DISH_WORDS = createWordSet(`bake ball bar biscuit bisque bread brittle brownie bun burger cake
  candy casserole cheesecake chili chowder chutney cobbler cocktail coleslaw cookie cornbread crepe
  crisp croquette crumble cupcake curry custard delight dessert dip doughnut dressing dumpling
  enchilada flan flapjack fritter frosting fudge gingerbread goulash gratin gumbo hash hotpot icing
  jam jelly kabob lasagna lasagne lemonade loaf macaroon marmalade meatball meatloaf meringue mousse
  muffin omelet omelette pancake pickle pie pilaf pizza pudding puff punch quiche relish risotto
  roast roll salad salsa sandwich sandwiches sauce scone shortbread shortcake slaw smoothie sorbet
  souffle soup square stew stir-fry stroganoff stuffing supreme taco tart toffee torte treat trifle
  truffle waffle
  ambrosia bannock betty blancmange blondie broth burrito charlotte compote divinity fajita fondant
  fondue fricassee frittata gravy hermit kebab noodle paella parfait pasta popover praline ragout
  sherbet snickerdoodle sponge strudel tagine timbale traybake turnover wafer whip`)

const LESS_COMMON_FOOD_WORDS =
  createWordSet(`allspice anchovy applesauce apricot artichoke asparagus
  aubergine barley bay beet berries blueberries bouillon bran brandy caper caramel cardamom catsup
  cauliflower cayenne cereal cherries cherry chip cider clam clove cod cornflour cornmeal cornstarch
  courgette crab cracker cranberries cranberry crumb currant date duck eggplant extract fat fennel
  feta fig fillet flake gelatin gelatine grape haddock hamburger hazelnut horseradish kale liver
  lobster macaroni mace mango maple marjoram marshmallow molasses mozzarella mutton oatmeal oyster
  parsnip paste peanut pimiento pineapple plum powder prune pumpkin radish raspberries raspberry
  rhubarb ricotta rind rye saffron sage scallion scallop seasoning sesame shallot sherry soy squash
  strawberries strawberry suet tapioca tarragon tartar tea treacle turmeric turnip veal wheat zucchini`)

const COMMON_WORDS = createWordSet(`additional again almost amount another any apart are aside be
  been below between book bottom but by center centre chunk day deep desired done down easy edge eight
  electric else end enough every except family favorite favourite few fifteen five flat flavor flavour
  fluffy foil fork four from full had half has have high home hour immediately inch is its kitchen
  knife little long low made many may miniature minutes moderate more most much my necessary needed new no not
  occasionally of off often one only or other our overnight own paper part per plus purpose quick rack raising ready
  recipe remainder remaining rich rise room same scrambled second self semi shallow should side six slow so some speed
  stand stiff sure temperature ten than that their there these they third thirty this three through
  time twenty twice two under was wax way we were which who will without wooden yield you`)

const VOCABULARIES = [
  ADJECTIVES,
  ADVERBS,
  AMBIGUOUS_VERBS,
  CLAUSE_OPENERS,
  COOKING_VERBS,
  COOKWARE_WORDS,
  DISH_WORDS,
  FOOD_WORDS,
  FUNCTION_WORDS,
  GENERAL_VERBS,
  KITCHEN_WORDS,
  LESS_COMMON_FOOD_WORDS,
  PREPARATION_ADVERBS,
  PREPARATION_WORDS,
  SIZE_WORDS,
]
const RECIPE_WORDS = new Set(VOCABULARIES.flatMap((vocabulary) => [...vocabulary]))

/** True where the lower-case `word`, or its stem, is usual in an English recipe. */
export function isKnownWord(word: string): boolean {
  const stem = word.replace(/(?:ed|ing|es|s|ly|fuls?)$/, "")
  const stems = stem === word ? [] : [stem, `${stem}e`, stem.replace(/(.)\1$/, "$1")]
  return (
    countWords([word], COMMON_WORDS) > 0 ||
    [word, ...stems].some((form) => RECIPE_WORDS.has(form) || findUnit(form))
  )
}

export function namesDish(text: string): boolean {
  return countWords(listWords(text), DISH_WORDS) > 0
}

export function namesFood(text: string): boolean {
  const words = listWords(text)
  return countWords(words, FOOD_WORDS) + countWords(words, LESS_COMMON_FOOD_WORDS) > 0
}

/** True for a unit of volume or weight, with or without its full stop. */
export function isMeasureUnit(word: string): boolean {
  const kind = findUnit(word.replace(/[.,]$/, ""))?.kind
  return kind === "volume" || kind === "weight"
}
