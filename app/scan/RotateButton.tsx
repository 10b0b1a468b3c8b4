import { Button } from "@/components/Button"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { t } from "@/i18n"
import type { ScanPage } from "@/kitchen/scan/scanBatch"
import type { ScanMode } from "@/services/scan/storedBatch"
import type { ReactElement } from "react"
import { useScan } from "./useScan"

export function RotateButton({ mode, page }: { mode: ScanMode; page: ScanPage }): ReactElement {
  const [rotatePage] = useAsyncAction(useScan(mode).rotatePage)
  return <Button grows label={t("scan.pages.rotate")} onPress={() => rotatePage(page)} />
}
