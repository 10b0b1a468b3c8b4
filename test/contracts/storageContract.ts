import type { ContractCase } from "./contractCase"

export const storageContract: ContractCase[] = [
  {
    name: "storage returns text unchanged",
    async run({ storage }) {
      await storage.writeItems([["key", '½ cup "crème"\n🍋']])
      return storage.getItem("key")
    },
    expected: '½ cup "crème"\n🍋',
  },
  {
    name: "storage removes a key that is written as undefined",
    async run({ storage }) {
      await storage.writeItems([["key", "value"]])
      await storage.writeItems([["key", undefined]])
      return storage.getItem("key")
    },
    expected: undefined,
  },
  {
    name: "storage lists only the keys under a prefix",
    async run({ storage }) {
      await storage.writeItems(["record/1", "records", "trash/1"].map((key) => [key, "value"]))
      return storage.listEntries("record/")
    },
    expected: [["record/1", "value"]],
  },
  {
    name: "storage loses none of 100 concurrent updates",
    async run({ storage }) {
      const incrementCount = () =>
        storage.updateItems(["count"], ([count]) => [["count", `${Number(count ?? 0) + 1}`]])
      await Promise.all(Array.from({ length: 100 }, incrementCount))
      return storage.getItem("count")
    },
    expected: "100",
  },
  {
    name: "storage rejects an update that throws, and accepts the next write",
    async run({ storage }) {
      const results = await Promise.allSettled([
        storage.updateItems(["key"], () => {
          throw new Error("Simulated failure")
        }),
        storage.writeItems([["key", "value"]]),
      ])
      return results.map(({ status }) => status)
    },
    expected: ["rejected", "fulfilled"],
  },
  {
    name: "storage runs tasks that share a lock one at a time",
    async run({ storage }) {
      const events: string[] = []
      const runTask = async () => {
        events.push("start")
        await storage.getItem("key")
        events.push("end")
      }
      await Promise.all([
        storage.runExclusive("lock", runTask),
        storage.runExclusive("lock", runTask),
      ])
      return events
    },
    expected: ["start", "end", "start", "end"],
  },
  {
    name: "a temporary file reads a range across its chunks",
    async run({ temporaryFiles }) {
      const file = temporaryFiles.createFile()
      file.appendChunk(new Uint8Array([1, 2]))
      file.appendChunk(new Uint8Array([3, 4]))
      return [...(await file.openSource().readRange(1, 3))]
    },
    expected: [2, 3],
  },
]
