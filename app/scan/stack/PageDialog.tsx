import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { Dialog } from "@/components/Dialog"
import { Row } from "@/components/Flex"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import { removePage } from "@/kitchen/scan/batchEdits"
import { isSaved } from "@/kitchen/scan/batchQueries"
import type { ScanPage } from "@/kitchen/scan/scanBatch"
import { type ReactElement, useState } from "react"
import { RotateButton } from "../RotateButton"
import { useScan } from "../useScan"
import { PageThumbnail } from "../viewer/PageThumbnail"

interface PageDialogProps {
  page: ScanPage
  onClose: () => void
}

/** Confirms a removal itself, since iOS cannot present a second dialog over this one. */
export function PageDialog({ page, onClose }: PageDialogProps): ReactElement {
  const navigation = useAppNavigation()
  const { batch, updateBatch } = useScan("stack")
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  const pageNumber = batch.pages.indexOf(page) + 1
  const isPageSaved = batch.candidates.some(
    (candidate) => isSaved(candidate) && candidate.pageIds.includes(page.id),
  )

  function retakePage(): void {
    onClose()
    navigation.navigate("RetakeCamera", { pageId: page.id })
  }

  if (isConfirmingRemoval) {
    return (
      <Dialog title={t("scan.stack.removal.title", { pageNumber })} onClose={onClose}>
        <Button
          variant="danger"
          icon="trash-outline"
          label={t("scan.stack.removal.confirm")}
          onPress={() => updateBatch((current) => removePage(current, page.id))}
        />
        <Button label={t("scan.stack.removal.cancel")} onPress={onClose} />
      </Dialog>
    )
  }

  return (
    <Dialog title={t("scan.pages.name", { pageNumber })} onClose={onClose}>
      <PageThumbnail imageRef={page.imageRef} size="full" width="100%" />
      {isPageSaved ? (
        <Banner message={t("scan.stack.pageSaved")} />
      ) : (
        <Row wraps gap="xs">
          <RotateButton mode="stack" page={page} />
          <Button grows label={t("scan.pages.retake")} onPress={retakePage} />
          <Button
            grows
            variant="danger"
            icon="trash-outline"
            label={t("common.remove")}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </Row>
      )}
      <Button label={t("common.close")} onPress={onClose} />
    </Dialog>
  )
}
