import { t } from "@/i18n"
import type { Services } from "@/services/contracts"
import { attemptWrite } from "@/services/contracts/storage"
import { deleteExpiredTrash } from "@/services/records/storageCleanup"
import { type AppContext, createAppContext } from "@/stores/appContext"
import { createCookingProgressStore } from "@/stores/cookingProgressStore"
import { createEditorSessionStore } from "@/stores/editorSessionStore"
import { createLibraryStore } from "@/stores/libraryStore"
import { createNoticeStore } from "@/stores/noticeStore"
import { createSettingsStore } from "@/stores/settingsStore"
import { createTimerStore } from "@/stores/timerStore"
import { loadFonts } from "@/theme/fonts"

/**
 * Calls `onDisplayable` as soon as the first screen has its data, which in a large library is
 * before every recipe has loaded. Rejects where storage cannot be read.
 */
export async function loadApp(
  services: Services,
  onDisplayable: (context: AppContext) => void,
): Promise<void> {
  const context = createAppContext(services)
  const getLibrary = context.getStore(createLibraryStore).getState
  const [categoryCounts] = await Promise.all([
    getLibrary().loadCategories(),
    getLibrary().loadFirstRecipes(),
    context.getStore(createSettingsStore).getState().load(),
    context.getStore(createEditorSessionStore).getState().load(),
    context.getStore(createCookingProgressStore).getState().load(),
    context.getStore(createTimerStore).getState().load(),
    // Without its fonts the app is still usable in the system's.
    loadFonts().catch(console.error),
  ])

  const hasFirstRecipes = getLibrary().recipes.length > 0
  if (hasFirstRecipes) onDisplayable(context)
  const recipeCounts = await getLibrary().loadAllRecipes()
  if (!hasFirstRecipes) onDisplayable(context)

  const { showError } = context.getStore(createNoticeStore).getState()
  const count = recipeCounts.invalidCount + categoryCounts.invalidCount
  if (count > 0) showError(t("common.failure.invalidRecords", { count }))
  if (recipeCounts.newerFormatCount + categoryCounts.newerFormatCount > 0) {
    showError(t("common.failure.newerRecords"))
  }
  await attemptWrite(() => deleteExpiredTrash(services))
}
