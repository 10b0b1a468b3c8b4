import { Button } from "@/components/Button"
import { Panel } from "@/components/Panel"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import type { RouteProps } from "@/hooks/useAppNavigation"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { useReceiveLink } from "@/hooks/useLinkHandoff"
import { useStartImport } from "@/hooks/useStartImport"
import { t } from "@/i18n"
import { parseVideoLink } from "@/kitchen/links/parseVideoLink"
import { getSourceHost } from "@/kitchen/recipe/getSourceHost"
import { MAX_RECIPE_TEXT_LENGTH } from "@/kitchen/recipe/limits"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, useState } from "react"
import { PasteButton } from "./PasteButton"

/** A recipe can be copied in pieces. A second tap on Paste adds nothing. */
function appendPastedText(text: string, pastedText: string): string {
  return text.includes(pastedText) ? text : `${text}\n\n${pastedText}`.trim()
}

export function PasteTextScreen({ route }: RouteProps<"PasteText">): ReactElement {
  const theme = useTheme()
  const startImport = useStartImport()
  const [text, setText] = useState("")
  const [error, setError] = useState<string>()
  const [sourceUrl, setSourceUrl] = useState<string>()
  useReceiveLink(route.params?.handoffId, ({ url }) => setSourceUrl(url))
  const hasText = text.trim() !== ""
  const releaseGuard = useLeaveGuard(hasText, {
    title: t("importing.text.discard.title"),
    message: t("importing.text.discard.message"),
    confirmLabel: t("importing.text.discard.confirm"),
    cancelLabel: t("importing.text.discard.cancel"),
  })

  function changeText(newText: string): void {
    setError(undefined)
    setText(newText)
  }

  const [submitText] = useAsyncAction(async () => {
    if (!hasText) return setError(t("importing.text.missing"))
    if (text.length > MAX_RECIPE_TEXT_LENGTH) return setError(t("importing.text.tooLong"))
    releaseGuard()
    await startImport({ text, sourceUrl }, "replace")
  })

  const host = getSourceHost(sourceUrl)
  const isDescription = sourceUrl && parseVideoLink(sourceUrl)
  return (
    <Screen
      title={t(isDescription ? "importing.text.descriptionTitle" : "importing.text.title")}
      footer={
        <Button grows variant="primary" label={t("importing.text.submit")} onPress={submitText} />
      }
    >
      <Text>
        {host ? t("importing.text.sourceSummary", { host }) : t("importing.text.summary")}
      </Text>
      <Panel>
        <TextField
          label={t("importing.text.label")}
          value={text}
          error={error}
          multiline
          scrollEnabled
          autoCorrect={false}
          onChangeText={changeText}
          style={$field(theme)}
        />
        <PasteButton
          onPaste={(pastedText) => changeText(appendPastedText(text, pastedText))}
          onError={setError}
        />
      </Panel>
    </Screen>
  )
}

const $field = defineStyle(({ controlHeight }) => ({ height: controlHeight * 4 }))
