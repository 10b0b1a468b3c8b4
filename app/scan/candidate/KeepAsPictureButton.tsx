import { Button } from "@/components/Button"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { t } from "@/i18n"
import { getGroupContent, hasRecipeText } from "@/kitchen/scan/batchQueries"
import type { ReactElement } from "react"
import type { CandidateControls } from "./useCandidate"

interface KeepAsPictureButtonProps {
  controls: CandidateControls
  disabled?: boolean
  onSaved?: () => void
}

export function KeepAsPictureButton(props: KeepAsPictureButtonProps): ReactElement | null {
  const { controls, disabled, onSaved } = props
  const [savePicture] = useAsyncAction(async () => {
    if (await controls.savePicture()) onSaved?.()
  })
  if (controls.hasEditorSession) return null

  const content = getGroupContent(controls.pages)
  const isNextStep = content !== "blank" && !hasRecipeText(controls.draft)
  return (
    <Button
      grows
      variant={isNextStep ? "primary" : "secondary"}
      label={t("scan.candidate.keepAsPicture")}
      disabled={disabled || !content}
      onPress={savePicture}
    />
  )
}
