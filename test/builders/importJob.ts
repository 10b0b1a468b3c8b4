import type { LinkFetcher } from "@/services/contracts/links"
import type { TextModel } from "@/services/contracts/textModel"
import { createMemoryImageStore } from "@/test/fakes/memoryImageStore"
import { vi } from "vitest"
import { createModelReply } from "./webContent"

/** An import job whose callbacks are spies. By default its model is available and reads correctly. */
export function createImportJob(options: {
  links?: LinkFetcher
  textModel?: Partial<TextModel>
  signal?: AbortSignal
}) {
  const textModel: TextModel = {
    maxInputLength: 8000,
    getStatus: async () => ({ kind: "available" }),
    generateText: vi.fn(async ({ instructions }) => createModelReply(instructions)),
    ...options.textModel,
  }
  return {
    services: {
      links: options.links ?? { fetchLink: vi.fn() },
      textModel,
      images: createMemoryImageStore(),
    },
    signal: options.signal ?? new AbortController().signal,
    reportProgress: vi.fn(),
    reportPreview: vi.fn(),
    confirmModelDownload: vi.fn(async () => true),
  }
}
