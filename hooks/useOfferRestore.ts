import type { OpenedFile } from "@/services/contracts/transfer"
import { createBackupStore } from "@/stores/backupStore"
import { StackActions } from "@react-navigation/native"
import { useCallback } from "react"
import { useAppStore } from "./useAppContext"
import { useAppNavigation } from "./useAppNavigation"

/** Opens the Restore screen for `file`, which that screen releases. */
export function useOfferRestore(): (file: OpenedFile, method: "navigate" | "replace") => void {
  const navigation = useAppNavigation()
  const setRestoreFile = useAppStore(createBackupStore, (state) => state.setRestoreFile)
  return useCallback(
    (file, method) => {
      setRestoreFile(file)
      if (method === "replace") navigation.dispatch(StackActions.replace("Restore"))
      else navigation.navigate("Restore", undefined, { pop: true })
    },
    [navigation, setRestoreFile],
  )
}
