import { t } from "@/i18n"
import { useServices } from "./useAppContext"
import { useNotices } from "./useNotices"

export const SHARE_NOTICE_KEY = "share"

/** Shares plain text and reports the outcome. Call the result directly from a tap. */
export function useShareText(): (text: string) => Promise<void> {
  const { sharing } = useServices()
  const { showNotice, showError } = useNotices()
  return async (text) => {
    const { kind } = await sharing.shareText(text)
    if (kind === "failed") showError(t("sharing.outcome.failed"))
    if (kind === "copied") {
      showNotice({ key: SHARE_NOTICE_KEY, tone: "info", message: t("sharing.outcome.copied") })
    }
  }
}
