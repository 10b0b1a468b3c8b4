import { Button } from "@/components/Button"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { t } from "@/i18n"
import { getGroupContent, hasRecipeText } from "@/kitchen/scan/batchQueries"
import type { ReactElement } from "react"
import type { CandidateControls } from "./useCandidate"

interface SaveAsImageButtonProps {
  controls: CandidateControls
  disabled?: boolean
  onSaved?: () => void
}

export function SaveAsImageButton(props: SaveAsImageButtonProps): ReactElement | null {
  const { controls, disabled, onSaved } = props
  const [saveImage] = useAsyncAction(async () => {
    if (await controls.saveImage()) onSaved?.()
  })
  if (controls.hasEditorSession) return null

  const content = getGroupContent(controls.pages)
  const isNextStep = content !== "blank" && !hasRecipeText(controls.draft)
  return (
    <Button
      grows
      variant={isNextStep ? "primary" : "secondary"}
      label={t("scan.candidate.saveAsImage")}
      disabled={disabled || !content}
      onPress={saveImage}
    />
  )
}
