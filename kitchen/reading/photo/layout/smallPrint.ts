// Recognises, by its wording, the print around a recipe that is no title, ingredient or step.

const NUTRIENT_SOURCE =
  "cal(?:ories)?|kcals?|energy|(?:total|sat(?:urated|\\.)?|trans) ?fat|saturates|chol(?:esterol)?|sod(?:ium)?|carb(?:ohydrate)?s?|fib(?:er|re)|sugars|protein|calcium|[il]ron|potassium|vitamin [a-e]"
const NUTRIENT_ROW_PATTERN = new RegExp(
  `(?:^|[\\d%g] )(?:total |dietary )?(?:${NUTRIENT_SOURCE})(?:$| ?[<\\d]| Om?g)|daily value|serving size|servings per`,
  "i",
)
const NUTRITION_PATTERN = new RegExp(
  `^(?:nutrition|(?:per|each) (?:of \\d+ )?(?:serving|portion))|\\d ?(?:calories|kcal|cal\\b)|\\b(?:${NUTRIENT_SOURCE}):? \\d|\\d ?(?:m?g\\.?|(?:milli)?grams) ?(?:${NUTRIENT_SOURCE})[.,;]`,
  "i",
)
const CREDIT_PATTERN =
  /^(?:(?:submitted|contributed|sent in|shared|created|tested|recipes?|photo(?:graph)?s?) (?:by|from)|by|courtesy of|compliments of|from the kitchen of)\b(?! (?:hand|the|\w+fuls?|\w+ing)\b)|\bfood (?:editor|writer)$/i
// "Jean Hallam, Dayton, OH" and "Dayton, Ohio", but not "Ham, Egg and Chips".
const HOME_TOWN_PATTERN = /^(?:\p{Lu}[\p{L}.'’-]*,? ){1,6}\p{Lu}[\p{L}.]+$/u

/** True for a row of a nutrition panel: "Total Fat 3g". */
export function isNutrientRow(text: string): boolean {
  return NUTRIENT_ROW_PATTERN.test(text)
}

/** True for nutrition figures in running text: "Per serving: 245 cal., 12g fat". */
export function isNutrition(text: string): boolean {
  return NUTRITION_PATTERN.test(text)
}

export function isCredit(text: string): boolean {
  return /^\p{Lu}/u.test(text) && CREDIT_PATTERN.test(text)
}

export function endsWithHomeTown(text: string): boolean {
  return HOME_TOWN_PATTERN.test(text) && /, \S+(?: \S+)?$/.test(text)
}
