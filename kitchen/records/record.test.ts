import fc from "fast-check"
import { describe, expect, test } from "vitest"
import {
  createEmptyRecord,
  getCurrentVersion,
  getRecordStateKey,
  listLiveVersions,
  markCooked,
  markDeleted,
  mergeRecords,
  patchCurrentVersion,
  saveVersion,
} from "./record"

const original = saveVersion(createEmptyRecord<{ title: string }>("stew"), { title: "Stew" }, [], {
  rev: "a",
  now: 1000,
})
const renameRecord = (title: string, rev: string, now: number) =>
  patchCurrentVersion(original, { title }, { rev, now })
const listTitles = (record: typeof original) => listLiveVersions(record).map(({ title }) => title)

test("a save replaces the version that was opened", () => {
  expect(listTitles(renameRecord("Lamb Stew", "b", 2000))).toEqual(["Lamb Stew"])
})

test("concurrent edits are both kept, the later first", () => {
  const merged = mergeRecords(
    renameRecord("Lamb Stew", "b", 2000),
    renameRecord("Beef Stew", "c", 3000),
  )
  expect(listTitles(merged)).toEqual(["Beef Stew", "Lamb Stew"])
})

test("the larger rev wins a tie", () => {
  const merged = mergeRecords(
    renameRecord("Lamb Stew", "c", 2000),
    renameRecord("Beef Stew", "b", 2000),
  )
  expect(getCurrentVersion(merged)?.rev).toBe("c")
})

test("a save under a slow clock is still newer than the version that it follows", () => {
  expect(getCurrentVersion(renameRecord("Lamb Stew", "b", 5))?.updatedAt).toBe(
    new Date(1001).toISOString(),
  )
})

test("a delete survives a merge with a stale copy", () => {
  const deleted = markDeleted(original, { rev: "b", now: 2000 })
  expect(getCurrentVersion(mergeRecords(original, deleted))).toBeUndefined()
})

test("cooking does not conflict with an edit", () => {
  const merged = mergeRecords(markCooked(original, 9000), renameRecord("Lamb Stew", "b", 2000))
  expect(merged).toMatchObject({
    lastCookedAt: new Date(9000).toISOString(),
    versions: [{ title: "Lamb Stew" }],
  })
})

test("a merge keeps unknown fields", () => {
  const extended = { ...original, rating: 5 }
  expect(mergeRecords(original, extended)).toHaveProperty("rating", 5)
})

describe("merge laws", () => {
  const operation = fc.record({
    name: fc.constantFrom("edit", "delete", "cook"),
    rev: fc.noBias(fc.uuid()),
    now: fc.nat(5000),
  })
  const replica = fc.array(operation, { maxLength: 4 }).map((operations) =>
    operations.reduce((record, { name, ...stamp }) => {
      if (name === "cook") return markCooked(record, stamp.now)
      if (name === "delete") return markDeleted(record, stamp)
      return patchCurrentVersion(record, { title: stamp.rev }, stamp)
    }, original),
  )
  const replicas = fc.sample(fc.tuple(replica, replica, replica), { seed: 1, numRuns: 200 })

  test("the order of two copies does not matter", () => {
    for (const [first, second] of replicas)
      expect(mergeRecords(first, second)).toEqual(mergeRecords(second, first))
  })

  test("the grouping of three copies does not matter", () => {
    for (const [first, second, third] of replicas) {
      expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
        mergeRecords(first, mergeRecords(second, third)),
      )
    }
  })

  test("merging a copy with itself changes nothing", () => {
    for (const [record] of replicas)
      expect(getRecordStateKey(mergeRecords(record, record))).toBe(getRecordStateKey(record))
  })
})
