import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useStoreWhileFocused } from "@/hooks/useStoreWhileFocused"
import { t } from "@/i18n"
import { createEditorSessionStore } from "@/stores/editorSessionStore"
import type { ReactElement } from "react"

/** Offers each edit that was open when the app was last closed. */
export function UnfinishedEditBanners(): ReactElement[] {
  const navigation = useAppNavigation()
  const { sessions } = useStoreWhileFocused(createEditorSessionStore)
  return sessions.map(({ id, draft }) => (
    <Banner
      key={id}
      message={t("editor.unfinished.message", { title: draft.title || t("common.untitled") })}
    >
      <Button
        label={t("editor.unfinished.resume")}
        onPress={() => navigation.navigate("Editor", { id })}
      />
    </Banner>
  ))
}
