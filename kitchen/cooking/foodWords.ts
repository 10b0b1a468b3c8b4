import { createWordSet } from "../amounts/vocabulary"

// Every word in this file is folded and singular, as `listWords` returns them.

/** Cuts and parts. The word before one names the food just as well: "chicken" for "chicken thighs". */
export const PART_WORDS =
  createWordSet(`breast thigh leg wing drumstick fillet filet steak chop loin
  tenderloin shoulder roast cutlet shank mince meat half leaf sprig clove stalk stick rib bulb head
  floret kernel piece slice wedge chunk cube strip spear root pod sheet ring round heart cheese garnish segment blend crumble`)

/** Products of a food, which a step may call by that food: "vanilla" for "vanilla extract". */
export const PRODUCT_WORDS =
  createWordSet(`extract essence powder seed flake juice zest peel rind chip
  yolk white puree paste granule crumb`)

/** These usually mean something that the recipe makes, so alone they do not name a longer food. */
export const GENERIC_WORDS = createWordSet(`sauce mix mixture blend dough batter paste powder liquid
  piece slice half cube strip chunk round ring sheet stick head top topping filling frosting dressing
  roast chop fat choice roll ball base white green baking flake peel`)

/** Alone, none of these names a food that merely starts with it: "bread" is not "bread flour". */
export const NON_NAMING_WORDS = createWordSet(`baking cooking bread cake pastry pie pizza pasta rice
  salad soup cream ice water butter oil sugar salt flour egg milk chicken beef fish vegetable wine
  sea table all purpose self free range low high full half medium quality virgin heavy double single
  baby mini long short flat wide quick instant active old style store bought ready cut bone skin side
  top center food dish pan pot oven room temperature boiling stir fry roll spring mixed seasoning spice
  sauce dough whipping dipping serving garnish cookie sandwich burger taco breakfast stew no non not
  other any more your favorite best real pure regular reduced added left over rolled blend mix part
  cheese steak roast slice leaf fat juice powder liquid smoke grill crust bite bowl powdered meat cook boil bake easy olive`)

/** The last word of each of these more likely means another line: "butter" is not "peanut butter". */
export const DISTINCT_FOOD_PATTERN =
  /(?:(?:cream|cottage) cheese|(?:peanut|almond|nut) butter|(?:sour|ice) cream|(?:powdered|brown) sugar|(?:celery|garlic) salt|sesame oil|sweet potato|scallion onion)$/

/** A meat names any cut of itself, but not a flavoring that is made from it. */
export const MEAT_WORDS = createWordSet("beef chicken pork lamb turkey veal duck")
export const FLAVORING_WORDS = createWordSet(
  "stock bouillon base sauce soup seasoning gravy fat dripping",
)

/** A food word before one of these describes a dish or a utensil: "egg mixture", "potato masher". */
export const DESCRIBED_NOUNS =
  createWordSet(`mixture batter cake frosting glaze filling layer dip risotto soup stew pie muffin smoothie
  masher peeler grater cooker cutter thermometer mallet tenderizer grinder`)

/** A food that has been used already, before one of these, names what it became: "chicken salad". */
export const PREPARATION_NOUNS =
  createWordSet(`sauce mix salad syrup dressing marinade topping crust
  dough sponge biscuit cookie brownie loaf tart bite burger patty sandwich curry gravy icing custard
  puree paste liquid pudding yogurt grease fat dripping glazed`)

/** Sauces that a recipe makes from the food that they are named after. */
export const MADE_SAUCE_PATTERN =
  /^(?:meat|tomato|cheese|cream|butter|chocolate|lemon|garlic|mushroom|yogurt|wine) (?:sauce|stock)$/

export const FUNCTION_WORDS = createWordSet("a an the of and or in on with for to from i it both")

/** Each key is replaced by its value, so that either word matches the other. */
export const SYNONYMS = new Map(
  Object.entries({
    broth: "stock",
    chile: "chili",
    chilli: "chili",
    yoghurt: "yogurt",
    cilantro: "coriander",
    prawn: "shrimp",
    courgette: "zucchini",
    aubergine: "eggplant",
    mayo: "mayonnaise",
    cornflour: "cornstarch",
    parmigiano: "parmesan",
    filet: "fillet",
    veggie: "vegetable",
    bbq: "barbecue",
    parm: "parmesan",
    preserve: "jam",
    jelly: "jam",
  }),
)

export const DRY_INGREDIENT_PATTERN =
  /\b(?:flour|baking|bicarbonate|soda|salt|sugar|cocoa|oats|cornmeal|cinnamon|nutmeg|allspice|spice|ground (?:ginger|cloves))\b/i

const PASTA = `spaghetti linguine fettuccine tagliatelle pappardelle penne rigatoni fusilli farfalle
  macaroni orzo ziti rotini bucatini orecchiette ditalini tortellini ravioli lasagna lasagne noodle pasta`

const SPICES = `cumin paprika turmeric cinnamon nutmeg allspice cardamom cayenne masala ground_coriander
  ground_ginger ground_clove chili_powder curry_powder garlic_powder onion_powder mustard_seed
  celery_seed cumin_seed coriander_seed fennel_seed`

/** A step may use the general word for a food: "pasta" for "linguine". "_" joins a two-word member. */
export const FOOD_GROUPS = Object.entries({
  pasta: PASTA,
  noodle: `${PASTA} ramen udon soba vermicelli`,
  cheese: `cheddar parmesan reggiano mozzarella gruyere feta pecorino romano provolone gouda fontina
    asiago ricotta brie halloumi jack cotija queso paneer manchego emmental`,
  meat: "beef pork lamb veal venison steak brisket mince chuck",
  beef: "beef chuck brisket sirloin ribeye round_roast rump_roast",
  fish: "salmon cod haddock halibut tilapia trout bass snapper mackerel tuna sole hake swordfish monkfish catfish pollock flounder",
  nut: "almond walnut pecan hazelnut cashew pistachio peanut macadamia",
  berry: "strawberry blueberry raspberry blackberry cranberry",
  herb: "parsley basil thyme rosemary oregano dill mint sage tarragon chive fresh_coriander",
  spice: SPICES,
  seasoning: SPICES,
  steak: "sirloin ribeye",
  dressing: "vinaigrette",
  sauce: "marinara pasta_sauce spaghetti_sauce marinara_sauce pizza_sauce enchilada_sauce",
  sweetener: "syrup honey sugar stevia",
  bread: "baguette ciabatta sourdough brioche",
}).map(([groupWord, members]) => ({ groupWord, members: createWordSet(members) }))
