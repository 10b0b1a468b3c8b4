import { Button } from "@/components/Button"
import { showToast } from "@/components/Toasts"
import { useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useNotices } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { formatShoppingText, renderShoppingPage } from "@/kitchen/shopping/shoppingExport"
import type { ReactElement } from "react"

export function ShoppingExportButtons({ lines }: { lines: string[] }): ReactElement {
  const { printer, sharing } = useServices()
  const { showError } = useNotices()

  const [printList] = useAsyncAction(async () => {
    const result = await printer.printHtml(renderShoppingPage(t("shopping.title"), lines))
    if (result.kind === "failed") showError(t("shopping.printFailed"))
  })
  const [sendList] = useAsyncAction(async () => {
    const result = await sharing.shareText(formatShoppingText(t("shopping.title"), lines))
    if (result.kind === "copied") showToast(t("shopping.copied"))
    if (result.kind === "failed") showError(t("shopping.sendFailed"))
  })

  return (
    <>
      <Button grows icon="print-outline" label={t("common.print")} onPress={printList} />
      <Button grows icon="chatbubble-outline" label={t("shopping.send")} onPress={sendList} />
    </>
  )
}
