import TextRecognition from "@react-native-ml-kit/text-recognition"
import { File } from "expo-file-system"
import { ImageManipulator } from "expo-image-manipulator"
import pLimit from "p-limit"
import { classifyPage } from "@/kitchen/reading/photo/classifyPage"
import type { RecognizedPage } from "@/kitchen/reading/photo/recognizedPage"
import type { Rotation } from "@/services/contracts/images"
import type {
  RecognitionResult,
  RecognizerInput,
  TextRecognizer,
} from "@/services/contracts/recognizer"
import { convertBlocks, isUpright } from "./convertResult"

const RETRY_ROTATIONS: Rotation[] = [90, 270, 180]

interface Attempt {
  page: RecognizedPage
  isReadable: boolean
}

async function recognizeFile({ uri, width, height }: RecognizerInput): Promise<Attempt> {
  const result = await TextRecognition.recognize(uri)
  const page = { width, height, blocks: convertBlocks(result) }
  return { page, isReadable: isUpright(result) && classifyPage(page) === "readable" }
}

async function recognizeRotatedCopy(uri: string, rotation: Rotation): Promise<Attempt> {
  const context = ImageManipulator.manipulate(uri).rotate(rotation)
  const image = await context.renderAsync().finally(() => context.release())
  const copy = await image.saveAsync().finally(() => image.release())
  return recognizeFile(copy).finally(() => new File(copy.uri).delete())
}

async function recognizeInAnyRotation(image: RecognizerInput): Promise<RecognitionResult> {
  try {
    const original = await recognizeFile(image)
    for (const rotation of original.isReadable ? [] : RETRY_ROTATIONS) {
      const { page, isReadable } = await recognizeRotatedCopy(image.uri, rotation)
      if (isReadable) return { kind: "ok", page, rotation }
    }
    return { kind: "ok", page: original.page, rotation: 0 }
  } catch {
    return { kind: "failed" }
  }
}

export function createNativeRecognizer(): TextRecognizer {
  const enqueue = pLimit(1)
  return { recognizeImage: (image) => enqueue(recognizeInAnyRotation, image) }
}
