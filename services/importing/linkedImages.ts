import { canFollowLink } from "@/kitchen/links/canFollowLink"
import type { LinkContent } from "../contracts/links"
import type { ImportJob } from "./importJob"

// Image hosts choose a format by this header. Older phones cannot decode AVIF.
const IMAGE_HEADERS = { Accept: "image/jpeg,image/png,image/webp,*/*;q=0.5" }

/** Resolves to undefined on any failure, because a recipe is imported with or without its image. */
export async function fetchImage(
  { services, signal }: ImportJob,
  imageUrl: string | undefined,
  referrerUrl: string,
): Promise<LinkContent | undefined> {
  if (!imageUrl || !canFollowLink(imageUrl, referrerUrl)) return undefined
  const reply = await services.links.fetchLink({ url: imageUrl, headers: IMAGE_HEADERS }, signal)
  return reply.kind === "ok" ? reply : undefined
}

/** Resolves to the image ref, or to undefined where the image cannot be decoded or stored. */
export async function storeImage(
  { services, signal }: ImportJob,
  image: LinkContent | undefined,
): Promise<string | undefined> {
  if (!image || signal.aborted) return undefined
  const result = await services.images.importImage({ bytes: image.bytes })
  return result.kind === "ok" ? result.imageRef : undefined
}
