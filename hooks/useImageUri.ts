import type { ImageHandle, ImageSize } from "@/services/contracts/images"
import { useEffect, useState } from "react"
import { useServices } from "./useAppContext"

export interface ImageUriState {
  uri?: string
  /** The image is not on this device, for example because sync has not downloaded it yet. */
  isMissing: boolean
}

export function useImageUri(imageRef: string | undefined, size: ImageSize): ImageUriState {
  const { images } = useServices()
  const [opened, setOpened] = useState<{ imageRef: string; uri?: string }>()

  useEffect(() => {
    if (!imageRef) return
    let handle: ImageHandle | undefined
    let isActive = true

    const openImage = async (): Promise<void> => {
      const nextHandle = await images.openImage(imageRef, size).catch(() => undefined)
      if (!isActive) return nextHandle?.release()
      handle = nextHandle
      setOpened({ imageRef, uri: handle?.uri })
    }

    void openImage()
    const unsubscribe = images.subscribeToWrites((writtenRef) => {
      if (writtenRef === imageRef && !handle) void openImage()
    })
    return () => {
      isActive = false
      unsubscribe()
      handle?.release()
      setOpened(undefined)
    }
  }, [imageRef, images, size])

  if (!imageRef) return { isMissing: true }
  if (opened?.imageRef !== imageRef) return { isMissing: false }
  return { uri: opened.uri, isMissing: !opened.uri }
}
