import { Button } from "@/components/Button"
import { useServices } from "@/hooks/useAppContext"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import type { ReactElement } from "react"
import { LibraryButton } from "../capture/LibraryButton"
import { useScan } from "../useScan"

/** The ways to add pages to the stack. */
export function SourceButtons(): ReactElement {
  const navigation = useAppNavigation()
  const { filePicker, pdfReader } = useServices()
  const { showError } = useNotices()
  const { batch, addSources } = useScan("stack")
  const hasPages = batch.pages.length > 0

  const [pickPdfFiles] = useAsyncAction(async () => {
    const picked = await filePicker.pickFiles({ allowsMultiple: true })
    if (picked.kind === "ok") await addSources(picked.files)
    else if (picked.kind === "unreadable") showError(t("scan.failure.damaged-pdf"))
  })

  return (
    <>
      <Button
        grows={hasPages}
        variant={hasPages ? "secondary" : "primary"}
        icon="camera-outline"
        label={t(hasPages ? "scan.sources.cameraAgain" : "scan.sources.camera")}
        onPress={() => navigation.navigate("BatchCamera")}
      />
      <LibraryButton grows={hasPages} allowsMultiple onPick={addSources} />
      {pdfReader && (
        <Button
          grows={hasPages}
          icon="document-outline"
          label={t("scan.sources.pdf")}
          onPress={pickPdfFiles}
        />
      )}
    </>
  )
}
