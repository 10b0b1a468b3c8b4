import { Button } from "@/components/Button"
import { Dialog } from "@/components/Dialog"
import { Column, Row } from "@/components/Flex"
import { Text } from "@/components/Text"
import { t } from "@/i18n"
import type { TargetField } from "@/kitchen/scan/sendBlock"
import { defineStyle, useTheme } from "@/theme"
import type { ReactElement } from "react"

const TARGET_FIELDS: TargetField[] = ["title", "ingredients", "steps", "notes"]

interface RegionDialogProps {
  text: string
  onCopy: (text: string) => void
  onSend: (field: TargetField) => void
  onClose: () => void
}

export function RegionDialog({ text, onCopy, onSend, onClose }: RegionDialogProps): ReactElement {
  const theme = useTheme()
  return (
    <Dialog title={t("scan.photo.regionTitle")} onClose={onClose}>
      <Text selectable style={$words(theme)}>
        {text}
      </Text>
      <Button
        variant="primary"
        icon="copy-outline"
        label={t("scan.photo.copy")}
        onPress={() => onCopy(text)}
      />
      <Column gap="xs" role="group" aria-label={t("scan.photo.sendTo")}>
        <Text variant="bodyBold">{t("scan.photo.sendTo")}</Text>
        <Row wraps gap="xs">
          {TARGET_FIELDS.map((field) => (
            <Button
              key={field}
              grows
              label={t(field === "title" ? "editor.title" : `common.${field}`)}
              onPress={() => onSend(field)}
              style={$fieldButton(theme)}
            />
          ))}
        </Row>
      </Column>
      <Button variant="plain" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  )
}

const $words = defineStyle(({ colors, spacing, radii }) => ({
  padding: spacing.sm,
  borderRadius: radii.control,
  backgroundColor: colors.band,
}))

const $fieldButton = defineStyle(() => ({ minWidth: "45%" }))
