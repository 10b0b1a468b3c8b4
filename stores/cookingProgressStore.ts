import { isArrayOf, isNumber, isObject, isOptional, isString } from "@/kitchen/records/guards"
import { createStoredValue } from "@/services/records/storedValue"
import { createStore, type StoreApi } from "zustand"
import type { AppContext } from "./appContext"
import { createNoticeStore } from "./noticeStore"

/** Since the last change. Without it, dishes that are left without Finish would pile up. */
const PROGRESS_LIFETIME_MS = 4 * 24 * 60 * 60 * 1000

export interface CookingProgress {
  scaleFactor: number
  /** See `getIngredientKey`. */
  checkedKeys: string[]
  /** Counts the steps that are not headings. Absent until the recipe is opened in Cook Mode. */
  stepIndex?: number
  /** Epoch milliseconds. */
  updateTime: number
}

type ProgressByRecipeId = Record<string, CookingProgress | undefined>

export interface CookingProgressState {
  progressByRecipeId: ProgressByRecipeId
  load(): Promise<void>
  /** Keeps the step where the recipe is being cooked already. */
  startCooking(recipeId: string): Promise<void>
  updateProgress(recipeId: string, changes: Partial<CookingProgress>): Promise<void>
  clearProgress(recipeId: string): Promise<void>
}

export const INITIAL_PROGRESS: CookingProgress = { scaleFactor: 1, checkedKeys: [], updateTime: 0 }

/** Includes the text, so that an edit of the recipe never moves a tick to another ingredient. */
export function getIngredientKey(index: number, raw: string): string {
  return `${index}:${raw}`
}

function isCookingProgress(value: unknown): value is CookingProgress {
  return (
    isObject(value) &&
    isNumber(value.scaleFactor) &&
    value.scaleFactor > 0 &&
    isArrayOf(value.checkedKeys, isString) &&
    isOptional(value.stepIndex, isNumber) &&
    isNumber(value.updateTime)
  )
}

/** Leaves out the entries that are invalid or have expired. */
function parseProgress(
  stored: Record<string, unknown> = {},
  currentTime: number,
): ProgressByRecipeId {
  const progressByRecipeId: ProgressByRecipeId = {}
  for (const [recipeId, progress] of Object.entries(stored)) {
    if (!isCookingProgress(progress)) continue
    const isRecent = currentTime - progress.updateTime < PROGRESS_LIFETIME_MS
    if (isRecent) progressByRecipeId[recipeId] = progress
  }
  return progressByRecipeId
}

export function createCookingProgressStore(context: AppContext): StoreApi<CookingProgressState> {
  const { storage, system } = context.services
  const storedProgress = createStoredValue(storage, "cooking-progress", isObject)

  return createStore<CookingProgressState>((set, get) => {
    function applyStored(stored: Record<string, unknown> | undefined): void {
      set({ progressByRecipeId: parseProgress(stored, system.getTime()) })
    }

    async function writeProgress(recipeId: string, progress?: CookingProgress): Promise<void> {
      set({ progressByRecipeId: { ...get().progressByRecipeId, [recipeId]: progress } })
      const result = await storedProgress.update((stored) => ({
        ...parseProgress(stored, system.getTime()),
        [recipeId]: progress,
      }))
      context.getStore(createNoticeStore).getState().reportWrite(result)
    }

    storedProgress.subscribe(applyStored)
    return {
      progressByRecipeId: {},
      load: async () => applyStored(await storedProgress.load()),
      startCooking(recipeId) {
        const stepIndex = get().progressByRecipeId[recipeId]?.stepIndex ?? 0
        return get().updateProgress(recipeId, { stepIndex })
      },
      updateProgress(recipeId, changes) {
        const current = get().progressByRecipeId[recipeId] ?? INITIAL_PROGRESS
        return writeProgress(recipeId, { ...current, ...changes, updateTime: system.getTime() })
      },
      clearProgress: (recipeId) => writeProgress(recipeId),
    }
  })
}
