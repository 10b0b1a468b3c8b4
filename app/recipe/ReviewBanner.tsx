import { CheckThisBanner } from "@/components/CheckThisBanner"
import { useAppContext } from "@/hooks/useAppContext"
import { useNotices } from "@/hooks/useNotices"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { patchRecords } from "@/services/records/recordWrites"
import type { ReactElement } from "react"

export function ReviewBanner({ recipe }: { recipe: Recipe }): ReactElement {
  const { records } = useAppContext()
  const { reportWrite } = useNotices()

  async function markReviewed(): Promise<void> {
    const ingredients = recipe.ingredients.map(({ doubtful, region, ...line }) => line)
    const changes = { needsReview: false, ingredients }
    reportWrite(await patchRecords(records, "recipe", [recipe.id], changes))
  }

  return <CheckThisBanner onConfirm={markReviewed} />
}
