import type { RecipePage } from "@/kitchen/recipe/recipe"

export function ScannedPagesPanel(_props: { pages: RecipePage[] }): null {
  return null
}
