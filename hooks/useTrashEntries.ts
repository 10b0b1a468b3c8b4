import { type TrashEntry, loadTrashEntries } from "@/services/records/trash"
import { useEffect, useState } from "react"
import { useAppContext } from "./useAppContext"

/** Undefined until the entries have loaded. */
export function useTrashEntries(): TrashEntry[] | undefined {
  const { records, services } = useAppContext()
  const [entries, setEntries] = useState<TrashEntry[]>()
  useEffect(() => {
    const reloadEntries = (): void => void loadTrashEntries(services.storage).then(setEntries)
    reloadEntries()
    return records.subscribe("recipe", reloadEntries)
  }, [records, services.storage])
  return entries
}
