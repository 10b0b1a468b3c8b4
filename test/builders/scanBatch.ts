import { classifyPage, isContinuationPage } from "@/kitchen/reading/photo/classifyPage"
import type { RecognizedPage } from "@/kitchen/reading/photo/recognizedPage"
import { appendPages, recordReading, startReview } from "@/kitchen/scan/batchEdits"
import { reconcileBatch } from "@/kitchen/scan/reconcileBatch"
import { type ScanBatch, createScanBatch } from "@/kitchen/scan/scanBatch"
import { hashContent } from "@/kitchen/text/hashContent"
import { createFakeSystem } from "@/test/fakes/fakeSystem"

export function createScanPage(pageNumber: number) {
  const id = `page-${pageNumber}`
  return { id, imageRef: `${hashContent(id)}.jpg`, width: 720, height: 448 }
}

/** A batch in review, with pages "page-1", "page-2" and so on, the first `readCount` recognised. */
export function createTestScan(cards: RecognizedPage[], readCount = cards.length) {
  const { createId } = createFakeSystem("candidate")
  const scan = {
    batch: startReview(createScanBatch("batch-1", "2027-01-01T12:00:00.000Z")),
    recognitions: new Map<string, RecognizedPage>(),
    applyEdit(edit: (batch: ScanBatch) => ScanBatch) {
      scan.batch = reconcileBatch(edit(scan.batch), scan.recognitions, createId)
    },
    recognizePage(pageId: string, card: RecognizedPage) {
      scan.recognitions.set(pageId, card)
      const reading = { content: classifyPage(card), isContinuation: isContinuationPage(card) }
      scan.applyEdit((batch) => recordReading(batch, pageId, reading))
    },
  }
  const pages = cards.map((_, index) => createScanPage(index + 1))
  scan.applyEdit((batch) => appendPages(batch, pages))
  cards.slice(0, readCount).forEach((card, index) => scan.recognizePage(pages[index].id, card))
  return scan
}
