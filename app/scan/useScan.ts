import { useAppStore } from "@/hooks/useAppContext"
import type { ScanMode } from "@/services/scan/storedBatch"
import { SCAN_STORE_FACTORIES, type ScanState } from "@/stores/scanStore"

export function useScan(mode: ScanMode): ScanState {
  return useAppStore(SCAN_STORE_FACTORIES[mode], (state) => state)
}
