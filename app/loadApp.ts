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

/** Loads what the first screen needs. Rejects where storage cannot be read. */
export async function loadApp(services: Services): Promise<AppContext> {
  const context = createAppContext(services)
  const [{ invalidCount, newerFormatCount }] = await Promise.all([
    context.getStore(createLibraryStore).getState().load(),
    context.getStore(createSettingsStore).getState().load(),
    context.getStore(createEditorSessionStore).getState().load(),
    context.getStore(createCookingProgressStore).getState().load(),
    context.getStore(createTimerStore).getState().load(),
    // Without its fonts the app is still usable in the system's.
    loadFonts().catch(console.error),
  ])

  const { showError } = context.getStore(createNoticeStore).getState()
  if (invalidCount > 0) showError(t("common.failure.invalidRecords", { count: invalidCount }))
  if (newerFormatCount > 0) showError(t("common.failure.newerRecords"))
  void attemptWrite(() => deleteExpiredTrash(services))
  return context
}
