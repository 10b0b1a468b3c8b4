import { TextField } from "@/components/TextField"
import { t } from "@/i18n"
import { MAX_TITLE_LENGTH } from "@/kitchen/recipe/limits"
import { type ReactElement, useEffect, useRef } from "react"
import type { TextInput } from "react-native"
import type { CandidateControls } from "./useCandidate"

export function TitleField({ controls }: { controls: CandidateControls }): ReactElement {
  const { draft, missingTitleCount, changeDraft } = controls
  const inputRef = useRef<TextInput>(null)
  useEffect(() => {
    if (missingTitleCount > 0) inputRef.current?.focus()
  }, [missingTitleCount])

  const showsError = missingTitleCount > 0 && draft.title.trim() === ""
  return (
    <TextField
      ref={inputRef}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      label={t("editor.title")}
      autoCapitalize="words"
      maxLength={MAX_TITLE_LENGTH}
      value={draft.title}
      error={showsError ? t("editor.errors.titleRequired") : undefined}
      onChangeText={(text) => changeDraft({ ...draft, title: text.replace(/\n/g, " ") })}
    />
  )
}
