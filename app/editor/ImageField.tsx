import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { FieldError } from "@/components/FieldError"
import { Column, Row } from "@/components/Flex"
import { RecipeCover } from "@/components/RecipeCover"
import { Text } from "@/components/Text"
import { useServices } from "@/hooks/useAppContext"
import { useAsyncAction } from "@/hooks/useAsyncAction"
import { t } from "@/i18n"
import type { ImageSource } from "@/services/contracts/device"
import type { ImageImportResult } from "@/services/contracts/images"
import type { EditorValues } from "@/validators/editorValues"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"
import { Linking } from "react-native"

type FailureKind = Exclude<ImageImportResult["kind"], "ok"> | "permission-denied"

export function ImageField(): ReactElement {
  const { imagePicker, images } = useServices()
  const { value: imageRef, onChange } = useController<EditorValues, "imageRef">({
    name: "imageRef",
  }).field
  const [failureKind, setFailureKind] = useState<FailureKind>()

  const [chooseImage] = useAsyncAction(async (source: ImageSource) => {
    setFailureKind(undefined)
    const picked = await imagePicker.pickImages(source)
    if (picked.kind === "cancelled") return
    const result = picked.kind === "ok" ? await images.importImage({ uri: picked.uris[0] }) : picked
    if (result.kind === "ok") onChange(result.imageRef)
    else setFailureKind(result.kind)
  })

  return (
    <Column gap="xs">
      <Text variant="bodyBold">{t("editor.image.label")}</Text>
      {imageRef ? (
        <RecipeCover recipe={{ title: "", imageRef }} imageSize="full" width="100%" height={220} />
      ) : null}
      <Row wraps gap="xs">
        <Button
          grows
          icon="camera-outline"
          label={t("editor.image.camera")}
          onPress={() => chooseImage("camera")}
        />
        <Button
          grows
          icon="image-outline"
          label={t("editor.image.library")}
          onPress={() => chooseImage("library")}
        />
        {imageRef ? (
          <Button
            grows
            icon="close"
            label={t("editor.image.remove")}
            onPress={() => onChange("")}
          />
        ) : null}
      </Row>
      {failureKind === "permission-denied" ? (
        <Banner message={t("editor.image.denied")}>
          <Button label={t("common.openSettings")} onPress={() => Linking.openSettings()} />
        </Banner>
      ) : (
        <FieldError message={failureKind && t(`common.failure.${failureKind}`)} />
      )}
    </Column>
  )
}
