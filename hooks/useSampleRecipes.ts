import { addSampleRecipes, removeSampleRecipes } from "@/services/records/sampleWrites"
import { useAppContext } from "./useAppContext"
import { useRecipes } from "./useLibrary"
import { useNotices } from "./useNotices"

export interface SampleControls {
  hasSamples: boolean
  /** Each resolves to whether the write succeeded, and reports a failure. */
  loadSamples(): Promise<boolean>
  deleteSamples(): Promise<boolean>
}

export function useSampleRecipes(): SampleControls {
  const context = useAppContext()
  const recipes = useRecipes()
  const { reportWrite } = useNotices()
  return {
    hasSamples: recipes.some((recipe) => recipe.isSample),
    loadSamples: async () => reportWrite(await addSampleRecipes(context)),
    deleteSamples: async () => reportWrite(await removeSampleRecipes(context, recipes)),
  }
}
