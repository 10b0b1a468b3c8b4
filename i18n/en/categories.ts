export const categories = {
  create: "New category",
  name: "Category name",
  rename: "Rename",
  renameLabel: "Rename {{name}}",
  renameTitle: "Rename category",
  deleteLabel: "Delete {{name}}",
  deleteTitle: "Delete “{{name}}”?",
  deleteMessage: "Only the category goes. Its recipes stay in your box.",
  empty: {
    heading: "No categories yet",
    message: "Categories are the dividers in your box, such as Soups, Baking or Christmas.",
  },
  errors: {
    required: "Give the category a name.",
    tooLong: "A name can have up to {{max}} characters.",
    duplicate: "You already have a category with that name.",
  },
} as const
