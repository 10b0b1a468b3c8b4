import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
} from "react"
import type { CameraPreviewProps } from "./cameraPreviewProps"

// Plain values are ideals: the browser picks the nearest that the camera has.
const VIDEO_CONSTRAINTS = { facingMode: "environment", width: 2560, height: 1920 }

async function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS })
}

function captureFrame(video: HTMLVideoElement): Promise<Blob> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight)
  canvas.getContext("2d")?.drawImage(video, 0, 0)
  return canvas.convertToBlob({ type: "image/jpeg", quality: 1 })
}

/** expo-camera's web version cannot request a resolution, and 640x480 is too low to read print. */
export function CameraPreview({ ref, onStatusChange }: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null)

  useEffect(() => {
    const tracksRequest = openStream().then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream
        const tracks = stream.getTracks()
        for (const track of tracks) track.onended = () => onStatusChange("unavailable")
        return tracks
      },
      (error: Error) => {
        onStatusChange(error.name === "NotAllowedError" ? "denied" : "unavailable")
        return []
      },
    )
    return () => void tracksRequest.then((tracks) => tracks.forEach((track) => track.stop()))
  }, [onStatusChange])

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!videoRef.current) throw new Error("capturePhoto was called while video is not mounted")
      const uri = URL.createObjectURL(await captureFrame(videoRef.current))
      return { uri, release: () => URL.revokeObjectURL(uri) }
    },
  }))

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatusChange("ready")}
      style={$video}
    />
  )
}

const $video: CSSProperties = { position: "absolute", width: "100%", height: "100%" }
