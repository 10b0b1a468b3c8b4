export const pantry = {
  fieldLabel: "What do you have?",
  placeholder: "For example, eggs",
  addLabel: "Add ingredient",
  suggestionLabel: "Add {{name}}",
  clear: "Start again",
  cleared: "Your ingredients have been cleared.",
  matchCount_zero: "No recipes fit",
  matchCount_one: "1 recipe fits",
  matchCount_other: "{{count}} recipes fit",
  availability: "Have {{availableCount}} of {{totalCount}}",
  missing: "Missing: {{names}}",
  nothingMissing: "You have everything.",
  addMissing: "Add missing to shopping list",
  start: {
    heading: "What's in the cupboard?",
    message:
      "Type or tap a few things that you have. There is no need to add salt, pepper, water or oil.",
  },
  noMatch: {
    heading: "Nothing fits yet",
    message: "Check the spelling, or add something else. Salt, pepper, water and oil don't count.",
  },
  noRecipes: {
    heading: "First, a recipe or two",
    message: "Once your box has some recipes, this page finds the ones that fit what you have.",
  },
} as const
