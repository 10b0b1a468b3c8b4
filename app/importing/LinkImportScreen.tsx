import { Button } from "@/components/Button"
import { MessageView } from "@/components/MessageView"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { WaitingView } from "@/components/WaitingView"
import { type RouteProps, useAppNavigation } from "@/hooks/useAppNavigation"
import { useReceiveLink } from "@/hooks/useLinkHandoff"
import { t } from "@/i18n"
import { type ReactElement, useState } from "react"
import { BlockedLinkView } from "./BlockedLinkView"
import { LinkForm } from "./LinkForm"
import { VideoPreviewPanel } from "./VideoPreviewPanel"
import { useLinkImport } from "./useLinkImport"

/** Web Import and Video Import. They differ only in wording, and each takes both kinds of link. */
export function LinkImportScreen({
  route,
}: Pick<RouteProps<"WebImport" | "VideoImport">, "route">): ReactElement {
  const navigation = useAppNavigation()
  const variant = route.name === "VideoImport" ? "video" : "web"
  const [text, setText] = useState("")
  const { state, startImport, resetImport } = useLinkImport()
  useReceiveLink(route.params?.handoffId, (request) => {
    setText(request.url)
    void startImport(request)
  })

  function renderContent(): ReactElement {
    switch (state.kind) {
      case "idle":
        return (
          <>
            <Text>{t(`importing.${variant}.summary`)}</Text>
            <LinkForm text={text} onChangeText={setText} onSubmit={(url) => startImport({ url })} />
          </>
        )
      case "running":
        return (
          <>
            {state.preview && <VideoPreviewPanel preview={state.preview} />}
            <WaitingView
              caption={t(`importing.stages.${state.stage}`)}
              progress={state.fraction}
              onCancel={resetImport}
            />
          </>
        )
      case "duplicate":
        return (
          <MessageView
            drawing="recipeBox"
            heading={t("importing.duplicate.title")}
            message={t("importing.duplicate.message", { title: state.recipe.title })}
          >
            <Button
              variant="primary"
              label={t("importing.duplicate.open")}
              onPress={() => navigation.replace("Recipe", { id: state.recipe.id })}
            />
            <Button
              label={t("importing.duplicate.importAgain")}
              onPress={() => startImport(state.request, { allowsDuplicate: true })}
            />
          </MessageView>
        )
      case "blocked":
        return <BlockedLinkView reason={state.reason} content={state.content} />
    }
  }

  return <Screen title={t(`importing.${variant}.title`)}>{renderContent()}</Screen>
}
