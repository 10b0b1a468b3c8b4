import { createNativeImageStore } from "@/services/native/imageStore"
import { createNativeStorage } from "@/services/native/storage"
import { temporaryFiles } from "@/services/native/transfer/cachedFiles"
import { CONTRACT_CASES } from "@/test/contracts"
import AsyncStorage from "@react-native-async-storage/async-storage"

// In this mock an image file holds its size as JSON.
jest.mock("expo-image-manipulator", () => {
  const { File, Paths } = jest.requireActual("expo-file-system")
  let fileCount = 0

  async function saveImage(size) {
    const file = new File(Paths.cache, `manipulated-${++fileCount}.jpg`)
    file.write(JSON.stringify(size))
    return { uri: file.uri, ...size }
  }

  function manipulate(uri) {
    let size = JSON.parse(new File(uri).textSync())
    const context = {
      resize(newSize) {
        size = newSize
        return context
      },
      rotate: (degrees) =>
        context.resize(degrees === 180 ? size : { width: size.height, height: size.width }),
      renderAsync: async () => ({ ...size, saveAsync: () => saveImage(size), release() {} }),
      release() {},
    }
    return context
  }

  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } }
})

async function encodeImage(width: number, height: number) {
  return Uint8Array.from(Buffer.from(JSON.stringify({ width, height })))
}

beforeEach(() => AsyncStorage.clear())

test.each(CONTRACT_CASES)("$name", async ({ run, expected }) => {
  const services = { storage: createNativeStorage(), images: createNativeImageStore() }
  expect(await run({ ...services, temporaryFiles, encodeImage })).toEqual(expected)
})
