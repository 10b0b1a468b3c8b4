import type { RecordOf, RecordType } from "@/kitchen/records/parseRecord"
import type { RecordChange, RecordRepository } from "@/services/records/recordRepository"

export interface UnreadableCounts {
  invalidCount: number
  newerFormatCount: number
}

/**
 * Loads every record of `type`, then follows its changes. `onChange` receives a new map each time.
 * A record for which `getItem` returns undefined is left out.
 */
export async function watchRecords<Type extends RecordType, Item>(
  records: RecordRepository,
  type: Type,
  getItem: (record: RecordOf<Type>) => Item | undefined,
  onChange: (itemsById: ReadonlyMap<string, Item>) => void,
): Promise<UnreadableCounts> {
  let itemsById: Map<string, Item> | undefined
  const changesDuringLoad: RecordChange<Type>[][] = []

  function applyChanges(changes: RecordChange<Type>[]): void {
    itemsById = new Map(itemsById)
    for (const { id, record } of changes) {
      const item = record && getItem(record)
      if (item === undefined) itemsById.delete(id)
      else itemsById.set(id, item)
    }
    onChange(itemsById)
  }

  records.subscribe(type, (changes) => {
    if (itemsById) applyChanges(changes)
    else changesDuringLoad.push(changes)
  })
  const { storedRecords, invalidCount, newerFormatIds } = await records.loadRecords(type)
  const loaded = storedRecords.map(({ record }) => ({ id: record.id, record }))
  applyChanges([...loaded, ...changesDuringLoad.flat()])
  return { invalidCount, newerFormatCount: newerFormatIds.length }
}
