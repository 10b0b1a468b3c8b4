import type { LinkImportRequest } from "@/services/importing/importJob"
import { createLinkHandoffStore } from "@/stores/linkHandoffStore"
import { StackActions, useNavigation } from "@react-navigation/native"
import { useCallback, useEffect, useEffectEvent } from "react"
import { useAppContext, useAppStore } from "./useAppContext"

type OpenWithLink = (
  routeName: "WebImport" | "VideoImport" | "PasteText",
  request: LinkImportRequest,
  mode: "push" | "replace",
) => void

/** Opens a link screen that imports `request` at once, or PasteText with the link as its source. */
export function useOpenWithLink(): OpenWithLink {
  const navigation = useNavigation()
  const createHandoff = useAppStore(createLinkHandoffStore, (state) => state.createHandoff)
  return useCallback(
    (routeName, request, mode) =>
      navigation.dispatch(StackActions[mode](routeName, { handoffId: createHandoff(request) })),
    [createHandoff, navigation],
  )
}

/** Calls `onReceive` with the link that `useOpenWithLink` opened this screen with, if there is one. */
export function useReceiveLink(
  handoffId: string | undefined,
  onReceive: (request: LinkImportRequest) => void,
): void {
  const store = useAppContext().getStore(createLinkHandoffStore)
  const receiveRequest = useEffectEvent(onReceive)
  useEffect(() => {
    if (!handoffId) return
    const { loadRequest, removeHandoff } = store.getState()
    loadRequest(handoffId).then((request) => request && receiveRequest(request), console.error)
    return () => removeHandoff(handoffId)
  }, [handoffId, store])
}
