import { readParts } from "../parsedRecipe"
import { groupLines, splitColumnLines } from "./fixedWidthText"
import { MASTERCOOK_BANNER_PATTERN, readMasterCookRecipe } from "./masterCookText"
import { MEAL_MASTER_BANNER_PATTERN, readMealMasterRecipe } from "./mealMaster"
import { type TextFormat, decodeWindowsText } from "./textFormat"

function hasBanner(text: string): boolean {
  return MEAL_MASTER_BANNER_PATTERN.test(text) || MASTERCOOK_BANNER_PATTERN.test(text)
}

/** Meal-Master and MasterCook start each recipe with a banner. One collection may mix the two. */
export const bannerTextFormat: TextFormat = {
  isMatch: hasBanner,
  readContent(text) {
    return readParts(groupLines(splitColumnLines(text), hasBanner), (section) =>
      MEAL_MASTER_BANNER_PATTERN.test(section[0])
        ? readMealMasterRecipe(section)
        : readMasterCookRecipe(section),
    )
  },
  decodeLegacyText: decodeWindowsText,
}
