import { Button, type ButtonProps } from "@/components/Button"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import { startReview } from "@/kitchen/scan/batchEdits"
import type { ReactElement } from "react"
import { useScan } from "../useScan"

interface StartReviewButtonProps extends Pick<ButtonProps, "variant" | "grows"> {
  /** Review takes the place of the calling screen, which switches a camera off. */
  replacesScreen?: boolean
}

export function StartReviewButton(props: StartReviewButtonProps): ReactElement {
  const { replacesScreen, ...buttonProps } = props
  const navigation = useAppNavigation()
  const { updateBatch } = useScan("stack")

  function openReview(): void {
    void updateBatch(startReview)
    if (replacesScreen) navigation.replace("ScanReview")
    else navigation.navigate("ScanReview")
  }

  return <Button {...buttonProps} label={t("scan.stack.review")} onPress={openReview} />
}
