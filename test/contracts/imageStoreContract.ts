import { hashContent } from "@/kitchen/text/hashContent"
import type { ContractCase } from "./contractCase"

const IMAGE_REF = `${"a".repeat(32)}.jpg`

const sizeCases = [
  { name: "scales a large image down", size: [3200, 2400], rotation: 0, expected: [1600, 1200] },
  { name: "does not scale a small image up", size: [80, 60], rotation: 0, expected: [80, 60] },
  { name: "swaps the sides of a rotated image", size: [80, 60], rotation: 90, expected: [60, 80] },
] as const

export const imageStoreContract: ContractCase[] = [
  ...sizeCases.map(({ name, size, rotation, expected }) => ({
    name: `the image store ${name}`,
    async run({ images, encodeImage }) {
      const { width, height } = await images.importImage(
        { bytes: await encodeImage(...size) },
        rotation,
      )
      return [width, height]
    },
    expected,
  })),
  {
    name: "the image store names an image by the hash of its stored bytes",
    async run({ images, encodeImage }) {
      const { imageRef } = await images.importImage({ bytes: await encodeImage(80, 60) })
      return imageRef === `${hashContent(await images.readImageBytes(imageRef))}.jpg`
    },
    expected: true,
  },
  {
    name: "the image store refuses bytes that are not an image",
    run: ({ images }) => images.importImage({ bytes: new Uint8Array([1, 2, 3]) }),
    expected: { kind: "unreadable-image" },
  },
  {
    name: "the image store returns written bytes unchanged",
    async run({ images }) {
      await images.writeImageBytes(IMAGE_REF, new Uint8Array([255, 0, 7]))
      return [...(await images.readImageBytes(IMAGE_REF))]
    },
    expected: [255, 0, 7],
  },
  {
    name: "the image store reports each write",
    async run({ images }) {
      const reportedRefs: string[] = []
      images.subscribeToWrites((imageRef) => reportedRefs.push(imageRef))
      await images.writeImageBytes(IMAGE_REF, new Uint8Array([1]))
      return reportedRefs
    },
    expected: [IMAGE_REF],
  },
  {
    name: "the image store has a thumbnail for as long as it has the image",
    async run({ images, encodeImage }) {
      await images.writeImageBytes(IMAGE_REF, await encodeImage(800, 600))
      const beforeDelete = await images.openImage(IMAGE_REF, "thumbnail")
      await images.deleteImage(IMAGE_REF)
      return [beforeDelete, await images.openImage(IMAGE_REF, "thumbnail")].map(Boolean)
    },
    expected: [true, false],
  },
]
