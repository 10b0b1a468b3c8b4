import { Button } from "@/components/Button"
import { Column } from "@/components/Flex"
import { LiveText } from "@/components/LiveText"
import { Panel } from "@/components/Panel"
import { Text } from "@/components/Text"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { useOpenWithLink } from "@/hooks/useLinkHandoff"
import { useOpenEditor } from "@/hooks/useOpenEditor"
import { t } from "@/i18n"
import type { LinkImportResult } from "@/services/importing/importJob"
import type { ReactElement } from "react"
import { Linking } from "react-native"
import type { BlockedKind } from "./describeFailure"

interface BlockedLinkViewProps {
  reason: BlockedKind
  content: LinkImportResult
}

/** Offers the ways round a site that the user can read and the app cannot. */
export function BlockedLinkView({ reason, content }: BlockedLinkViewProps): ReactElement {
  const navigation = useAppNavigation()
  const openEditor = useOpenEditor()
  const openWithLink = useOpenWithLink()
  const { sourceType } = content
  const url = content.draft.sourceUrl
  const [openSite] = useAsyncAction(() => Linking.openURL(url))
  return (
    <Panel>
      <LiveText variant="heading" headingLevel={2}>
        {t(`importing.blocked.${reason}.heading`)}
      </LiveText>
      <Text>{t(`importing.blocked.${reason}.message`)}</Text>
      <Column gap="sm">
        <Button
          icon="open-outline"
          label={t(`importing.blocked.openLink.${sourceType}`)}
          onPress={openSite}
        />
        <Button
          variant="primary"
          icon="clipboard-outline"
          label={t(`importing.blocked.pasteText.${sourceType}`)}
          onPress={() => openWithLink("PasteText", { url }, "replace")}
        />
        {reason === "cross-origin-blocked" && (
          <Button
            variant="plain"
            label={t("importing.blocked.browserButton")}
            onPress={() => navigation.popTo("Home", { screen: "Settings" })}
          />
        )}
        <Button
          variant="plain"
          label={t("importing.blocked.addByHand")}
          onPress={() => openEditor(content, "replace")}
        />
      </Column>
    </Panel>
  )
}
