import { Button } from "@/components/Button"
import { RadioChips } from "@/components/RadioChips"
import { Screen } from "@/components/Screen"
import type { RouteProps } from "@/hooks/useAppNavigation"
import { useConfirmation } from "@/hooks/useNotices"
import { t } from "@/i18n"
import { listPendingCandidates } from "@/kitchen/scan/batchQueries"
import { type ReactElement, useState } from "react"
import { RecognitionProgress } from "../RecognitionProgress"
import { CaptureIntro } from "../capture/CaptureIntro"
import { LibraryButton } from "../capture/LibraryButton"
import { useDroppedScans } from "../capture/useDroppedScans"
import { useScan } from "../useScan"
import { PhotoResult } from "./PhotoResult"

export function PhotoCaptureScreen({ navigation }: RouteProps<"PhotoCapture">): ReactElement {
  const { batch, isLoaded, pendingSourceCount, addSources, discardBatch } = useScan("photo")
  const addToStack = useScan("stack").addSources
  const requestConfirmation = useConfirmation()
  const [selectedId, setSelectedId] = useState<string>()
  const candidates = listPendingCandidates(batch)
  const candidate = candidates.find(({ id }) => id === selectedId) ?? candidates.at(0)
  const hasPhoto = batch.pages.length > 0

  async function confirmReplacement(): Promise<boolean> {
    const request = t("scan.photo.replaceRequest", { returnObjects: true })
    return !hasPhoto || requestConfirmation({ ...request, isDestructive: true })
  }

  async function discardPhoto(): Promise<void> {
    if (await confirmReplacement()) await discardBatch()
  }

  function getCandidateLabel(candidateId: string): string {
    const index = batch.candidates.findIndex(({ id }) => id === candidateId)
    return batch.candidates[index].draft.title || t("scan.photo.untitled", { number: index + 1 })
  }

  useDroppedScans(async (files) => {
    if (files.length > 1 || /\.pdf$/i.test(files[0].name)) {
      navigation.replace("BatchScan")
      await addToStack(files)
    } else if (await confirmReplacement()) {
      await addSources(files)
    }
  })

  const replaceButton = hasPhoto && (
    <Button icon="camera-outline" label={t("scan.photo.replace")} onPress={discardPhoto} />
  )

  if (candidate && isLoaded) {
    return (
      <PhotoResult key={candidate.id} candidate={candidate} actions={replaceButton}>
        {candidates.length > 1 && (
          <RadioChips
            label={t("scan.photo.severalRecipes", { recipeCount: candidates.length })}
            options={candidates.map(({ id }) => id)}
            value={candidate.id}
            getOptionLabel={getCandidateLabel}
            onChange={setSelectedId}
          />
        )}
      </PhotoResult>
    )
  }

  return (
    <Screen title={t("add.photo.label")} actions={replaceButton}>
      <RecognitionProgress mode="photo" fillsScreen />
      {isLoaded && !hasPhoto && pendingSourceCount === 0 && (
        <CaptureIntro drawing="camera" message={t("scan.photo.intro")}>
          <Button
            variant="primary"
            icon="camera-outline"
            label={t("scan.sources.camera")}
            onPress={() => navigation.navigate("PhotoCamera")}
          />
          <LibraryButton onPick={addSources} />
        </CaptureIntro>
      )}
    </Screen>
  )
}
