import { Button } from "@/components/Button"
import { Column } from "@/components/Flex"
import { Panel, Separator } from "@/components/Panel"
import { ReadingColumnList } from "@/components/ReadingColumnList"
import { Screen } from "@/components/Screen"
import { ScreenTitle } from "@/components/ScreenTitle"
import { SwitchRow } from "@/components/SwitchRow"
import { TaskProgress } from "@/components/TaskProgress"
import { useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useFoodLogic } from "@/hooks/useFoodLogic"
import { useNotices } from "@/hooks/useNotices"
import { useProgressTask } from "@/hooks/useProgressTask"
import { useSetting } from "@/hooks/useSettings"
import { t } from "@/i18n"
import type { PageDocument } from "@/kitchen/pages/pageModel"
import { type RecipePageOptions, isImageOnly } from "@/services/sharing/buildRecipeBlocks"
import { printDocument } from "@/services/sharing/printDocument"
import { type ReactElement, type ReactNode, useState } from "react"
import { PagePreview } from "./PagePreview"

interface PrintPreviewProps {
  submitLabel: string
  buildDocument: (options: RecipePageOptions) => PageDocument
  /** Displayed above the switches. */
  extraControl: ReactNode
}

function PrintButton(props: { label: string; pageDocument: PageDocument }): ReactElement {
  const services = useServices()
  const { showError } = useNotices()
  const task = useProgressTask()
  const [runPrint] = useAsyncAction(async () => {
    const { kind } = await task.runTask((reportProgress) =>
      printDocument(services, props.pageDocument, reportProgress),
    )
    if (kind === "ok" || kind === "cancelled") return
    showError(t(kind === "too-large" ? "sharing.print.tooLarge" : "sharing.print.failed"))
  })
  if (task.progress !== undefined) {
    return <TaskProgress caption={t("sharing.preparing")} task={task} />
  }
  return (
    <Button grows variant="primary" icon="print-outline" label={props.label} onPress={runPrint} />
  )
}

export function PrintPreview(props: PrintPreviewProps): ReactElement {
  const { submitLabel, buildDocument, extraControl } = props
  const [includesPhotos, setIncludesPhotos] = useState(false)
  const [isLargePrint, setIsLargePrint] = useState(false)
  const system = useSetting("measurementSystem")
  const getGramsPerCup = useFoodLogic()?.getGramsPerCup
  const pageDocument = buildDocument({
    includesPhoto: includesPhotos,
    includesScans: (recipe) => includesPhotos || isImageOnly(recipe),
    includesNotes: true,
    conversion: getGramsPerCup && system !== "original" ? { system, getGramsPerCup } : undefined,
  })

  const header = (
    <Column gap="sm">
      <ScreenTitle title={t("sharing.print.title")} />
      <Panel gap="xxs">
        {extraControl && (
          <Column gap="md">
            {extraControl}
            <Separator />
          </Column>
        )}
        <SwitchRow
          label={t("sharing.print.pictures")}
          value={includesPhotos}
          onChange={setIncludesPhotos}
        />
        <Separator />
        <SwitchRow
          label={t("sharing.print.largePrint")}
          value={isLargePrint}
          onChange={setIsLargePrint}
        />
      </Panel>
    </Column>
  )
  return (
    <Screen
      scrolls={false}
      footer={<PrintButton label={submitLabel} pageDocument={{ ...pageDocument, isLargePrint }} />}
    >
      <ReadingColumnList
        items={pageDocument.pageBuilders}
        getKey={(_, index) => `${index}`}
        header={header}
        renderItem={(buildPage) => <PagePreview page={buildPage()} isLargePrint={isLargePrint} />}
      />
    </Screen>
  )
}
