export const navigation = {
  menu: "Menu",
  Recipes: "All Recipes",
  Categories: "Categories",
  Pantry: "What can I make?",
  Add: "Add",
  Settings: "Settings",
} as const
