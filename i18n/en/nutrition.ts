export const nutrition = {
  heading: "Estimate",
  perServing: "Nutrition in one serving",
  wholeRecipe: "Nutrition in the whole recipe, as written",
  calories: "Calories",
  protein: "Protein",
  carbs: "Carbs",
  fat: "Fat",
  grams: "{{grams}} g",
  partial: "A partial estimate, without:",
  insufficient:
    "There is too little to go on. To work out the nutrition, Butterdish needs to know the food and the amount in at least half of the ingredients.",
  credit: "A rough guide, from the food tables of the US Department of Agriculture (USDA).",
} as const
