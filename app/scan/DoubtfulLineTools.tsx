import type { PageRegion } from "@/kitchen/recipe/draft"
import type { RecipePage } from "@/kitchen/recipe/recipe"

export function DoubtfulLineTools(_props: {
  text: string
  region?: PageRegion
  pages: RecipePage[]
  onChangeText: (text: string) => void
}): null {
  return null
}
