import { Screen } from "@/components/Screen"
import { WaitingView } from "@/components/WaitingView"
import { useAppStore } from "@/hooks/useAppContext"
import { type RouteProps, useAppNavigation } from "@/hooks/useAppNavigation"
import { useProgressTask } from "@/hooks/useProgressTask"
import { t } from "@/i18n"
import { type ImportSource, createTransferStore } from "@/stores/transferStore"
import { type ReactElement, useEffect } from "react"
import { CandidateListScreen } from "./CandidateListScreen"
import { ChooseFileScreen } from "./ChooseFileScreen"
import { useImportContents } from "./useImportContents"

function SourceScreen({ source }: { source: ImportSource }): ReactElement {
  const navigation = useAppNavigation()
  const task = useProgressTask()
  const contents = useImportContents(source, task)
  if (contents.kind === "refused") return <ChooseFileScreen reason={contents.reason} />
  if (contents.kind === "ok") {
    return <CandidateListScreen candidates={contents.candidates} skipped={contents.skipped} />
  }
  return (
    <Screen title={t("transfer.title")}>
      <WaitingView
        caption={t("transfer.reading")}
        progress={task.progress}
        onCancel={() => navigation.goBack()}
      />
    </Screen>
  )
}

export function ImportPreviewScreen({ navigation }: RouteProps<"ImportPreview">): ReactElement {
  const source = useAppStore(createTransferStore, (state) => state.source)
  const takeSource = useAppStore(createTransferStore, (state) => state.takeSource)
  useEffect(
    () => navigation.addListener("beforeRemove", () => takeSource()?.release()),
    [navigation, takeSource],
  )
  return source ? <SourceScreen key={source.key} source={source} /> : <ChooseFileScreen />
}
