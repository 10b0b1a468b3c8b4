export const add = {
  title: "Add a recipe",
  manual: { label: "Type it in", help: "Or paste it from a message" },
  photo: { label: "From a Photo", help: "A card, clipping or book page" },
  scan: { label: "Scan a Stack", help: "Many cards or pages in one go" },
  video: { label: "From a Video link", help: "A cooking video" },
  web: { label: "From a Web link", help: "Just the recipe, without the adverts" },
} as const
