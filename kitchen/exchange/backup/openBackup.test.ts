import { replaceZipEntry } from "@/test/builders/backup"
import { zipSync } from "fflate"
import { readFileSync } from "node:fs"
import { expect, test } from "vitest"
import { createMemorySource } from "../archive/byteSource"
import { MANIFEST_NAME } from "./backupFormat"
import { openBackup } from "./openBackup"

const BACKUP = new Uint8Array(readFileSync("test/fixtures/format-1/backup.zip"))

test.each([
  ["an empty file", "not-a-backup", new Uint8Array()],
  ["another zip", "not-a-backup", zipSync({ "recipe.txt": new Uint8Array(9) })],
  ["a truncated backup", "damaged", BACKUP.subarray(0, BACKUP.length - 100)],
  ["an invalid manifest", "damaged", replaceZipEntry(BACKUP, MANIFEST_NAME, '{"version":1}')],
  ["a later version", "newer-version", replaceZipEntry(BACKUP, MANIFEST_NAME, '{"version":2}')],
])("%s is reported as %s", async (_, expectedKind, bytes) => {
  expect(await openBackup(createMemorySource(bytes))).toEqual({ kind: expectedKind })
})
