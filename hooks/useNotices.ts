import { type ConfirmationState, createConfirmationStore } from "@/stores/confirmationStore"
import { type NoticeState, createNoticeStore } from "@/stores/noticeStore"
import { useState } from "react"
import { useAppContext, useAppStore } from "./useAppContext"

/** The returned object is stable across renders. */
export function useNotices(): Omit<NoticeState, "notices"> {
  const [actions] = useState(useAppContext().getStore(createNoticeStore).getState)
  return actions
}

export function useConfirmation(): ConfirmationState["requestConfirmation"] {
  return useAppStore(createConfirmationStore, (state) => state.requestConfirmation)
}
