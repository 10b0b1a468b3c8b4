import { Button } from "@/components/Button"
import { useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useLayout } from "@/hooks/useLayout"
import { useNotices } from "@/hooks/useNotices"
import { useShareText } from "@/hooks/useShareText"
import { t } from "@/i18n"
import { formatShoppingText, renderShoppingPage } from "@/kitchen/shopping/shoppingExport"
import type { ReactElement } from "react"

export function ShoppingExportButtons({ lines }: { lines: string[] }): ReactElement {
  const { printer } = useServices()
  const shareText = useShareText()
  const { showError } = useNotices()
  const { isCompact } = useLayout()

  const [printList] = useAsyncAction(async () => {
    const result = await printer.printHtml(renderShoppingPage(t("shopping.title"), lines))
    if (result.kind === "failed") showError(t("shopping.printFailed"))
  })
  const [sendList] = useAsyncAction(() => shareText(formatShoppingText(t("shopping.title"), lines)))

  return (
    <>
      <Button grows icon="print-outline" label={t("common.print")} onPress={printList} />
      <Button
        grows
        icon="chatbubble-outline"
        label={t(isCompact ? "shopping.sendShort" : "shopping.send")}
        aria-label={t("shopping.send")}
        onPress={sendList}
      />
    </>
  )
}
