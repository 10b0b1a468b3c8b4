import { Button } from "@/components/Button"
import { MessageView } from "@/components/MessageView"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { t } from "@/i18n"
import { reopenSkippedCandidates } from "@/kitchen/scan/batchEdits"
import { countDecisions } from "@/kitchen/scan/batchQueries"
import { type ReactElement, useState } from "react"
import { useScan } from "../useScan"
import { useInputDelay } from "./useInputDelay"

export function ReviewSummary(): ReactElement {
  const navigation = useAppNavigation()
  const { batch: currentBatch, updateBatch, finishBatch } = useScan("stack")
  // Finishing clears the batch, and the counts must not change while the screen slides away.
  const [batch] = useState(currentBatch)
  const isInputDelayed = useInputDelay()
  const skippedCount = countDecisions(batch, "skipped")
  const overflowCount = batch.overflowPages.length
  const sentences = [
    skippedCount > 0 && t("scan.summary.skipped", { count: skippedCount }),
    overflowCount > 0 && t("scan.stack.overflow", { count: overflowCount }),
  ]

  const [finishScan] = useAsyncAction(async (destination: "recipes" | "next-stack") => {
    if (!(await finishBatch())) return
    if (destination === "recipes") navigation.popTo("Home", { screen: "Recipes" })
    else navigation.popTo("BatchScan")
  })

  return (
    <MessageView
      drawing="recipeBox"
      heading={t("scan.summary.saved", { count: countDecisions(batch, "accepted") })}
      message={sentences.filter(Boolean).join(" ")}
    >
      <Button
        variant={overflowCount > 0 ? "secondary" : "primary"}
        label={t("scan.summary.finish")}
        disabled={isInputDelayed}
        onPress={() => finishScan("recipes")}
      />
      <Button
        variant={overflowCount > 0 ? "primary" : "secondary"}
        label={t("scan.summary.nextStack")}
        disabled={isInputDelayed}
        onPress={() => finishScan("next-stack")}
      />
      {skippedCount > 0 && (
        <Button
          label={t("scan.summary.reopen")}
          disabled={isInputDelayed}
          onPress={() => updateBatch(reopenSkippedCandidates)}
        />
      )}
    </MessageView>
  )
}
