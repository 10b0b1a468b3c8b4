import { Button } from "@/components/Button"
import { Text } from "@/components/Text"
import { showToast } from "@/components/Toasts"
import { useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useLayout } from "@/hooks/useLayout"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import {
  type Box,
  type RecognizedBlock,
  getBlockText,
  getPageText,
} from "@/kitchen/reading/photo/recognizedPage"
import { locateBox } from "@/kitchen/scan/regions"
import type { TargetField } from "@/kitchen/scan/sendBlock"
import { type ReactElement, useState } from "react"
import { useWindowDimensions } from "react-native"
import { RotateButton } from "../RotateButton"
import type { CandidateControls } from "../candidate/useCandidate"
import { useScan } from "../useScan"
import { ZoomablePage } from "../viewer/ZoomablePage"
import { RegionDialog } from "./RegionDialog"
import { TextRegion } from "./TextRegion"

// Shares of the window's height. An unreadable photo leaves room for the explanation below it.
const HEIGHT_SHARE = 0.55
const UNREADABLE_HEIGHT_SHARE = 0.25

/** The photo with its text regions, each of which can be copied or sent to a field. */
export function SelectablePhoto({ controls }: { controls: CandidateControls }): ReactElement {
  const { draft, hasEditorSession, changeDraft } = controls
  const [page] = controls.pages
  const { clipboard } = useServices()
  const { showError } = useNotices()
  const recognition = useScan("photo").recognitions.get(page.id)
  const [selectedBlock, setSelectedBlock] = useState<RecognizedBlock>()
  const isReadable = page.content === "readable"
  const heightShare = useLayout().isWide || isReadable ? HEIGHT_SHARE : UNREADABLE_HEIGHT_SHARE
  const pageProps = {
    imageRef: page.imageRef,
    maxHeight: useWindowDimensions().height * heightShare,
    actions: !hasEditorSession && <RotateButton mode="photo" page={page} />,
  }

  const [copyText] = useAsyncAction(async (text: string) => {
    if (await clipboard.writeText(text)) showToast(t("scan.photo.copied"))
    else showError(t("scan.photo.copyFailed"))
    setSelectedBlock(undefined)
  })

  const [sendToField] = useAsyncAction(async (field: TargetField) => {
    if (!selectedBlock || !recognition) return
    const { sendBlock } = await import("@/services/lazyLogic")
    const locateOnPage = (box: Box): Box => locateBox(box, recognition, page.quarterTurns)
    changeDraft(sendBlock(draft, selectedBlock, field, locateOnPage))
    showToast(t(`scan.photo.sent.${field}`))
    setSelectedBlock(undefined)
  })

  if (!isReadable || !recognition || hasEditorSession) {
    return <ZoomablePage {...pageProps} />
  }

  return (
    <>
      <Text color="textMuted">{t("scan.photo.regionHint")}</Text>
      <ZoomablePage {...pageProps}>
        {recognition.blocks.map((block, index) => (
          <TextRegion
            key={index}
            text={getBlockText(block)}
            region={locateBox(block.box, recognition, page.quarterTurns)}
            onPress={() => setSelectedBlock(block)}
          />
        ))}
      </ZoomablePage>
      <Button
        icon="copy-outline"
        label={t("scan.photo.copyAll")}
        onPress={() => copyText(getPageText(recognition))}
      />
      {selectedBlock && (
        <RegionDialog
          text={getBlockText(selectedBlock)}
          onCopy={copyText}
          onSend={sendToField}
          onClose={() => setSelectedBlock(undefined)}
        />
      )}
    </>
  )
}
