import { useServices } from "@/hooks/useAppContext"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import type { OpenedFile } from "@/services/contracts/transfer"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"

/** Takes dropped and pasted images and PDFs while the calling screen is focused. */
export function useDroppedScans(onFiles: (files: OpenedFile[]) => Promise<unknown>): void {
  const { subscribeToDroppedScans } = useServices()
  const { showError } = useNotices()
  const isFocused = useIsFocused()
  const handleFiles = useEffectEvent((files: OpenedFile[]) => {
    onFiles(files).catch(() => showError(t("common.failure.unexpected")))
  })
  useEffect(() => {
    if (isFocused) return subscribeToDroppedScans?.((files) => handleFiles(files))
  }, [isFocused, subscribeToDroppedScans])
}
