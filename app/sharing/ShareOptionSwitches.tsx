import { Banner } from "@/components/Banner"
import { Separator } from "@/components/Panel"
import { SwitchRow } from "@/components/SwitchRow"
import { t } from "@/i18n"
import type { ShareSelection } from "@/kitchen/exchange/bundle/writeBundle"
import type { Recipe } from "@/kitchen/recipe/recipe"
import { isImageOnly } from "@/services/sharing/buildRecipeBlocks"
import type { ReactElement } from "react"

export type ShareOptions = Pick<ShareSelection, "includesPages" | "includesNotes">

/** Notes may be private, so they leave the device only on request. */
export const DEFAULT_SHARE_OPTIONS: ShareOptions = { includesPages: true, includesNotes: false }

interface ShareOptionSwitchesProps {
  recipes: readonly Recipe[]
  options: ShareOptions
  onChange: (options: ShareOptions) => void
}

export function ShareOptionSwitches(props: ShareOptionSwitchesProps): ReactElement {
  const { recipes, options, onChange } = props
  const incompleteCount = options.includesPages ? 0 : recipes.filter(isImageOnly).length
  return (
    <>
      <SwitchRow
        label={t("sharing.share.includePages")}
        value={options.includesPages}
        onChange={(includesPages) => onChange({ ...options, includesPages })}
      />
      {incompleteCount > 0 && (
        <Banner tone="warning" message={t("sharing.share.imageOnly", { count: incompleteCount })} />
      )}
      <Separator />
      <SwitchRow
        label={t("sharing.share.includeNotes")}
        value={options.includesNotes}
        onChange={(includesNotes) => onChange({ ...options, includesNotes })}
      />
    </>
  )
}
