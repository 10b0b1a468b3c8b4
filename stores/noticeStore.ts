import { t } from "@/i18n"
import type { WriteResult } from "@/services/contracts/storage"
import { createStore, type StoreApi } from "zustand"

/** A message that stays at the foot of every screen until the user dismisses it. */
export interface Notice {
  /** A notice replaces an earlier one with the same key. */
  key: string
  tone: "error" | "info"
  message: string
  action?: { label: string; onPress: () => void }
}

export interface NoticeState {
  notices: Notice[]
  showNotice(notice: Notice): void
  showError(message: string): void
  showUndo(message: string, onUndo: () => void): void
  /** Shows the failure, if there is one, and returns whether the write succeeded. */
  reportWrite(result: WriteResult<unknown>): boolean
  dismissNotice(key: string): void
}

export function createNoticeStore(): StoreApi<NoticeState> {
  return createStore<NoticeState>((set, get) => ({
    notices: [],
    showNotice: (notice) =>
      set({ notices: [...get().notices.filter(({ key }) => key !== notice.key), notice] }),
    showError: (message) => get().showNotice({ key: message, tone: "error", message }),
    showUndo(message, onUndo) {
      const action = { label: t("common.undo"), onPress: onUndo }
      get().showNotice({ key: "undo", tone: "info", message, action })
    },
    reportWrite(result) {
      if (result.kind !== "ok") get().showError(t(`common.failure.${result.kind}`))
      return result.kind === "ok"
    },
    dismissNotice: (key) => set({ notices: get().notices.filter((notice) => notice.key !== key) }),
  }))
}
