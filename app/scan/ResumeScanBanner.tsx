import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { useServices } from "@/hooks/useAppContext"
import { useAppNavigation } from "@/hooks/useAppNavigation"
import { t } from "@/i18n"
import type { ScanBatch } from "@/kitchen/scan/scanBatch"
import { createStoredBatch } from "@/services/scan/storedBatch"
import { useFocusEffect } from "@react-navigation/native"
import { type ReactElement, useCallback, useState } from "react"

/** Reads storage directly, because the scan store's code is not loaded at start-up. */
export function ResumeScanBanner(): ReactElement | null {
  const navigation = useAppNavigation()
  const { storage } = useServices()
  const [batch, setBatch] = useState<ScanBatch>()
  useFocusEffect(
    useCallback(() => {
      const storedBatch = createStoredBatch(storage, "stack")
      void storedBatch.load().then(setBatch)
      return storedBatch.subscribe(setBatch)
    }, [storage]),
  )
  if (!batch) return null

  const resumeScan = (): void => {
    navigation.navigate("BatchScan")
    if (batch.status !== "capturing") navigation.navigate("ScanReview")
  }

  return (
    <Banner message={t("scan.resume.message", { count: batch.pages.length })}>
      <Button label={t("scan.resume.action")} onPress={resumeScan} />
    </Banner>
  )
}
