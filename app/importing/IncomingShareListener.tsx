import { useServices } from "@/hooks/useAppContext"
import { useStartImport } from "@/hooks/useStartImport"
import { useEffect } from "react"

/** Starts an import for each link or text that another app shares. */
export function IncomingShareListener(): null {
  const { incomingShares } = useServices()
  const startImport = useStartImport()
  useEffect(
    () => incomingShares?.subscribeToText((text) => void startImport({ text })),
    [incomingShares, startImport],
  )
  return null
}
