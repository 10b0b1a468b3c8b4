import { Button } from "@/components/Button"
import { Row } from "@/components/Flex"
import { Panel } from "@/components/Panel"
import { TextField } from "@/components/TextField"
import { t } from "@/i18n"
import { parsePastedLink } from "@/kitchen/links/parsePastedLink"
import { type ReactElement, useState } from "react"
import { PasteButton } from "./PasteButton"

interface LinkFormProps {
  text: string
  onChangeText: (text: string) => void
  onSubmit: (url: string) => void
}

export function LinkForm({ text, onChangeText, onSubmit }: LinkFormProps): ReactElement {
  const [error, setError] = useState<string>()

  function changeText(newText: string): void {
    setError(undefined)
    onChangeText(newText)
  }

  function submitLink(): void {
    const url = parsePastedLink(text)
    if (url) onSubmit(url)
    else setError(t(text.trim() ? "importing.invalidLink" : "importing.missingLink"))
  }

  return (
    <Panel>
      <TextField
        label={t("importing.linkLabel")}
        value={text}
        error={error}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={changeText}
        onSubmitEditing={submitLink}
      />
      <Row wraps>
        <PasteButton onPaste={changeText} onError={setError} />
        <Button grows variant="primary" label={t("importing.submit")} onPress={submitLink} />
      </Row>
    </Panel>
  )
}
