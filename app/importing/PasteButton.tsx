import { Button } from "@/components/Button"
import { useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { t } from "@/i18n"
import type { ReactElement } from "react"

interface PasteButtonProps {
  onPaste: (text: string) => void
  onError: (message: string) => void
}

export function PasteButton({ onPaste, onError }: PasteButtonProps): ReactElement {
  const { clipboard } = useServices()
  const [pasteText] = useAsyncAction(async () => {
    const text = (await clipboard.readText()).trim()
    if (text) onPaste(text)
    else onError(t("importing.emptyClipboard"))
  })
  return <Button grows icon="clipboard-outline" label={t("importing.paste")} onPress={pasteText} />
}
