import { isImageRef } from "@/kitchen/recipe/recipe"
import { randomUUID } from "expo-crypto"
import { Directory, File, Paths } from "expo-file-system"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import {
  type ImageInput,
  type ImageSize,
  type ImageStore,
  JPEG_QUALITY,
  MAX_IMAGE_DIMENSION,
  type Rotation,
  type StoredImage,
  THUMBNAIL_DIMENSION,
  fitDimensions,
} from "../contracts/images"
import { classifyWriteError } from "../contracts/storage"
import { createEmitter } from "../events/createEmitter"
import { hashBytes } from "../expo/hashBytes"

/** Resolved on each use: iOS moves the app's container on update, and may purge its cache. */
function getImageDirectory(size: ImageSize): Directory {
  const directory = new Directory(size === "full" ? Paths.document : Paths.cache, "recipe-images")
  directory.create({ idempotent: true })
  return directory
}

function getImageFile(imageRef: string, size: ImageSize): File {
  if (!isImageRef(imageRef)) throw new Error(`imageRef "${imageRef}" is not a content hash`)
  return new File(getImageDirectory(size), imageRef)
}

function writeTemporaryFile(bytes: Uint8Array): File {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`)
  file.write(bytes)
  return file
}

/** Loading applies the EXIF orientation, and saving writes no metadata. */
async function encodeJpeg(
  uri: string,
  maxDimension: number,
  rotation: Rotation,
): Promise<{ file: File; width: number; height: number }> {
  const context = ImageManipulator.manipulate(uri)
  if (rotation !== 0) context.rotate(rotation)
  const upright = await context.renderAsync()
  const scaled = await context.resize(fitDimensions(upright, maxDimension)).renderAsync()
  const saved = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  for (const nativeObject of [upright, scaled, context]) nativeObject.release()
  return { file: new File(saved.uri), width: saved.width, height: saved.height }
}

async function storeImage(input: ImageInput, rotation: Rotation): Promise<StoredImage> {
  if ("bytes" in input) {
    const source = writeTemporaryFile(input.bytes)
    return storeImage({ uri: source.uri }, rotation).finally(() => source.delete())
  }
  const { file, width, height } = await encodeJpeg(input.uri, MAX_IMAGE_DIMENSION, rotation)
  const imageRef = `${await hashBytes(await file.bytes())}.jpg`
  await file.move(getImageFile(imageRef, "full"), { overwrite: true })
  return { imageRef, width, height }
}

/** Files are written elsewhere and then moved, so a file under an image ref is always complete. */
export function createNativeImageStore(): ImageStore {
  const writes = createEmitter<string>()
  return {
    async importImage(input, rotation = 0) {
      try {
        return { kind: "ok", ...(await storeImage(input, rotation)) }
      } catch (error) {
        const failure = classifyWriteError(error)
        return failure.kind === "storage-full" ? failure : { kind: "unreadable-image" }
      }
    },
    async writeImageBytes(imageRef, bytes) {
      await writeTemporaryFile(bytes).move(getImageFile(imageRef, "full"), { overwrite: true })
      writes.emit(imageRef)
    },
    async readImageBytes(imageRef) {
      const file = getImageFile(imageRef, "full")
      return file.exists ? file.bytes() : undefined
    },
    async openImage(imageRef, size) {
      const fullFile = getImageFile(imageRef, "full")
      if (!fullFile.exists) return undefined
      const file = getImageFile(imageRef, size)
      if (!file.exists) {
        const thumbnail = await encodeJpeg(fullFile.uri, THUMBNAIL_DIMENSION, 0)
        await thumbnail.file.move(file, { overwrite: true })
      }
      return { uri: file.uri, release: () => {} }
    },
    listImageRefs: async () =>
      getImageDirectory("full")
        .list()
        .map((entry) => entry.name)
        .filter(isImageRef),
    async deleteImage(imageRef) {
      for (const file of [getImageFile(imageRef, "thumbnail"), getImageFile(imageRef, "full")]) {
        if (file.exists) file.delete()
      }
    },
    subscribeToWrites: writes.subscribe,
  }
}
