import { Button, type ButtonProps } from "@/components/Button"
import { t } from "@/i18n"
import { getGroupContent } from "@/kitchen/scan/batchQueries"
import type { ScanPage } from "@/kitchen/scan/scanBatch"
import type { ReactElement } from "react"

interface KeepAsPictureButtonProps extends Pick<ButtonProps, "disabled" | "onPress"> {
  pages: ScanPage[]
}

export function KeepAsPictureButton(props: KeepAsPictureButtonProps): ReactElement {
  const { pages, disabled, onPress } = props
  const content = getGroupContent(pages)
  return (
    <Button
      grows
      variant={content === "blank" ? "secondary" : "primary"}
      label={t("scan.candidate.keepAsPicture")}
      disabled={disabled || !content}
      onPress={onPress}
    />
  )
}
