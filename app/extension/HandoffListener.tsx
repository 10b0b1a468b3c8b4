import { useAppStore, useServices } from "@/hooks/useAppContext"
import { useOpenWithLink } from "@/hooks/useLinkHandoff"
import { useConfirmation, useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { createMemorySource } from "@/kitchen/exchange/archive/byteSource"
import { findLinks } from "@/kitchen/links/findLinks"
import type { ReceivedHandoff, VideoHandoff } from "@/services/contracts/extension"
import { createTransferStore } from "@/stores/transferStore"
import { useEffect, useEffectEvent } from "react"

/** Opens the Import Preview or Video Import for what the browser button put in the address. */
export function HandoffListener(): null {
  const { handoffs } = useServices()
  const openFiles = useAppStore(createTransferStore, (state) => state.openFiles)
  const openWithLink = useOpenWithLink()
  const requestConfirmation = useConfirmation()
  const { showError } = useNotices()

  function openBundle(json: string): void {
    const source = createMemorySource(new TextEncoder().encode(json))
    openFiles([{ ...source, name: t("extension.handoff.fileName"), release() {} }])
  }

  async function openVideo({ url, title, description }: VideoHandoff): Promise<void> {
    // Video Import fetches the description's links, and any site can forge a description.
    const isAllowed =
      findLinks(description).length === 0 ||
      (await requestConfirmation({
        title: t("extension.handoff.video.title"),
        message: t("extension.handoff.video.message"),
        confirmLabel: t("extension.handoff.video.confirm"),
      }))
    if (isAllowed) openWithLink("VideoImport", { url, title, description }, "push")
  }

  const receiveHandoff = useEffectEvent((handoff: ReceivedHandoff) => {
    if (handoff.kind === "bundle") openBundle(handoff.json)
    else if (handoff.kind === "video") void openVideo(handoff)
    else showError(t("extension.handoff.invalid"))
  })
  useEffect(() => handoffs?.subscribe((handoff) => receiveHandoff(handoff)), [handoffs])

  return null
}
