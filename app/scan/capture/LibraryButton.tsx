import { Button, type ButtonProps } from "@/components/Button"
import { useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { t } from "@/i18n"
import type { ScanSource } from "@/services/scan/importScan"
import type { ReactElement } from "react"

interface LibraryButtonProps extends Pick<ButtonProps, "variant" | "grows"> {
  allowsMultiple?: boolean
  onPick: (sources: ScanSource[]) => Promise<unknown>
}

export function LibraryButton(props: LibraryButtonProps): ReactElement {
  const { allowsMultiple = false, onPick, ...buttonProps } = props
  const { imagePicker } = useServices()
  const [pickImages] = useAsyncAction(async () => {
    const picked = await imagePicker.pickImages("library", { allowsMultiple })
    if (picked.kind === "ok") await onPick(picked.uris.map((uri) => ({ uri })))
  })
  return (
    <Button
      {...buttonProps}
      icon="images-outline"
      label={t("scan.sources.library")}
      onPress={pickImages}
    />
  )
}
