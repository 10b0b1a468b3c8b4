import { ActionRow } from "@/components/ActionRow"
import { showToast } from "@/components/Toasts"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useSampleRecipes } from "@/hooks/useSampleRecipes"
import { t } from "@/i18n"
import type { ReactElement } from "react"

export function SamplesRow(): ReactElement {
  const { hasSamples, loadSamples, deleteSamples } = useSampleRecipes()
  const actionName = hasSamples ? "delete" : "load"
  const [runAction] = useAsyncAction(async () => {
    const isDone = hasSamples ? await deleteSamples() : await loadSamples()
    if (isDone) showToast(t(hasSamples ? "library.samples.deleted" : "library.samples.loaded"))
  })
  return (
    <ActionRow
      icon={hasSamples ? "trash-outline" : "sparkles-outline"}
      label={t(`library.samples.${actionName}`)}
      help={t(`library.samples.${actionName}Help`)}
      onPress={runAction}
    />
  )
}
