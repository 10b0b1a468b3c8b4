import type { ImportCandidate } from "@/services/transfer/planImport"
import { useServices } from "@/hooks/useAppContext"
import { useState } from "react"

export interface SelectableCandidate extends ImportCandidate {
  isSelected: boolean
}

interface ImportSelection {
  rows: SelectableCandidate[]
  setSelected(id: string, isSelected: boolean): void
  /** Selecting all leaves out the recipes that are in the library already. */
  setAllSelected(isSelected: boolean): void
  markAsSaved(candidates: readonly ImportCandidate[]): void
}

export function useImportSelection(candidates: readonly ImportCandidate[]): ImportSelection {
  const { system } = useServices()
  const [rows, setRows] = useState(() =>
    candidates.map((candidate) => ({ ...candidate, isSelected: !candidate.isDuplicate })),
  )

  function updateRows(updateRow: (row: SelectableCandidate) => SelectableCandidate): void {
    setRows((currentRows) => currentRows.map(updateRow))
  }

  return {
    rows,
    setSelected: (id, isSelected) =>
      updateRows((row) => (row.id === id ? { ...row, isSelected } : row)),
    setAllSelected: (isSelected) =>
      updateRows((row) => ({
        ...row,
        isSelected: isSelected && (row.isSelected || !row.isDuplicate),
      })),
    markAsSaved(savedCandidates) {
      // A saved row gets a new id, so that selecting it again adds a copy, as for any duplicate.
      const newIds = new Map(savedCandidates.map(({ id }) => [id, system.createId()]))
      updateRows((row) => {
        const id = newIds.get(row.id)
        return id ? { ...row, id, isDuplicate: true, isSelected: false } : row
      })
    },
  }
}
