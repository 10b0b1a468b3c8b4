import { expect, test } from "vitest"
import { matchLine } from "./matchLine"

test.each([
  ["2 aubergines", "eggplant"],
  ["150 ml double cream", "heavy cream"],
  ["2 red chillies, deseeded", "red chili"],
  ["3 tbsp crème fraîche", "creme fraiche"],
  ["½ cup peanut butter", "peanut butter"],
  ["1 tin butter beans", "butter bean"],
  ["2 cups chicken or vegetable stock", "chicken stock"],
  ["1 cup half & half", "half and half"],
  ["1 can tuna in olive oil", "tuna"],
  ["3 garlic cloves", "garlic"],
  ["4 whole cloves", "clove"],
  ["1 jalapeño pepper", "jalapeno"],
  ["1 tsp pepper", "pepper"],
  ["1 pepper, sliced", "bell pepper"],
  ["300 g mixed peppers", "bell pepper"],
  ["½ tsp crushed red pepper", "chili flake"],
  ["1 cup ricotta cheese", "ricotta"],
  ["500 g minced beef", "ground beef"],
  ["2 cups cooked basmati rice", "cooked rice"],
  ["1 cup rice, cooked", "rice"],
  ["1 cup chickpeas, soaked overnight", "dried chickpea"],
  ["1 cup lentils", "lentil"],
  ["400 g tin green lentils", "cooked lentil"],
  ["6 chicken thighs, boneless and skinless", "skinless chicken thigh"],
  ["1 cup low-fat milk", "semi skimmed milk"],
  ["1 cup milk (or use nonfat)", "milk"],
  ["1 cup sour cream (regular or light)", "sour cream"],
  ["Juice of 2 limes", "lime juice"],
  ["1 orange, zested", "orange zest"],
  ["250 grams flour", "flour"],
  ["250 grams gram flour", "chickpea flour"],
  ["3 crisp, tart apples", "apple"],
  ["100 g onion and chive cream cheese", "cream cheese"],
  ["1 lb pinto beans", "dried pinto bean"],
  ["1 lb pinto beans, drained", "pinto bean"],
  ["2 cups beef bouillon", "beef stock"],
  ["2 tsp beef bouillon", "beef bouillon"],
  ["500 g beef mince (5% fat)", "lean ground beef"],
])("matches %j to %s", (raw, expectedName) => {
  expect(matchLine(raw)?.food.names[0]).toBe(expectedName)
})

test.each(["12 wooden skewers", "1 cup onion dip", "1 plum cake", "", "constructor"])(
  "matches no food to %j",
  (raw) => {
    expect(matchLine(raw)).toBeUndefined()
  },
)
