import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { t } from "@/i18n"
import { getGroupContent, hasRecipeText } from "@/kitchen/scan/batchQueries"
import type { ReactElement } from "react"
import { RecognitionProgress } from "../RecognitionProgress"
import { DraftPanels } from "./DraftPanels"
import { NoRecipePanel } from "./NoRecipePanel"
import type { CandidateControls } from "./useCandidate"

/** What stands beside the pages, in Photo Capture and in Review. */
export function CandidatePanels({ controls }: { controls: CandidateControls }): ReactElement {
  const content = getGroupContent(controls.pages)
  if (controls.hasEditorSession) {
    return (
      <Banner message={t("scan.candidate.editing")}>
        <Button
          variant="primary"
          label={t("editor.unfinished.resume")}
          onPress={controls.openInEditor}
        />
      </Banner>
    )
  }
  if (hasRecipeText(controls.draft)) return <DraftPanels controls={controls} />
  if (!content) return <RecognitionProgress mode={controls.mode} />
  return <NoRecipePanel controls={controls} content={content} />
}
