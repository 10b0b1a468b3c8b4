import TextRecognition from "@react-native-ml-kit/text-recognition"
import { getPageText } from "@/kitchen/reading/photo/recognizedPage"
import { createNativeRecognizer } from "@/services/native/recognizer/createNativeRecognizer"

const mockDeletedUris = []

jest.mock("@react-native-ml-kit/text-recognition", () => ({ recognize: jest.fn() }))
jest.mock("expo-file-system", () => ({
  File: function (uri) {
    this.delete = () => mockDeletedUris.push(uri)
  },
}))
jest.mock("expo-image-manipulator", () => {
  const rotate = (degrees) => {
    const copy = { uri: `file:///turned-${degrees}.jpg`, width: 600, height: 800 }
    return {
      release() {},
      renderAsync: async () => ({ release() {}, saveAsync: async () => copy }),
    }
  }
  return { ImageManipulator: { manipulate: () => ({ rotate }) } }
})

const IMAGE = { uri: "file:///page.jpg", width: 800, height: 600 }

/** One monospaced line as ML Kit reports it, running rightwards or downwards. */
function buildResult(text, isSideways = false) {
  const elements = [...text.matchAll(/\S+/g)].map((match) => {
    const [start, end] = [match.index * 10, (match.index + match[0].length) * 10]
    const corners = [
      [start, 0],
      [end, 0],
      [end, 20],
      [start, 20],
    ]
    return {
      text: match[0],
      cornerPoints: corners.map(([x, y]) => (isSideways ? { x: 20 - y, y: x } : { x, y })),
    }
  })
  return { text, blocks: [{ text, lines: [{ text, elements }] }] }
}

const recognizeImage = () => createNativeRecognizer().recognizeImage(IMAGE)

beforeEach(() => {
  mockDeletedUris.length = 0
})

it("splits a line that runs across two columns", async () => {
  TextRecognition.recognize.mockResolvedValue(buildResult("2 cups flour      3 eggs"))
  expect(getPageText((await recognizeImage()).page)).toBe("2 cups flour\n3 eggs")
})

it("reports the rotation that makes a sideways page upright", async () => {
  TextRecognition.recognize.mockImplementation(async (uri) =>
    buildResult("2 cups flour", !uri.includes("270")),
  )
  expect(await recognizeImage()).toMatchObject({ rotation: 270, page: { width: 600, height: 800 } })
})

it("keeps the original orientation of a page that is readable in none", async () => {
  TextRecognition.recognize.mockResolvedValue(buildResult("lrgkt sugcw"))
  expect(await recognizeImage()).toMatchObject({ kind: "ok", rotation: 0 })
})

it("deletes its turned copies", async () => {
  TextRecognition.recognize.mockResolvedValue({ text: "", blocks: [] })
  await recognizeImage()
  expect(mockDeletedUris).toEqual([90, 270, 180].map((degrees) => `file:///turned-${degrees}.jpg`))
})

it("reports a failure of ML Kit as a result", async () => {
  TextRecognition.recognize.mockRejectedValue(new Error("Text recognition failed"))
  expect(await recognizeImage()).toEqual({ kind: "failed" })
})
