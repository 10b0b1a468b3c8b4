import { t } from "@/i18n"
import type { ImportFailure } from "@/services/importing/importJob"

/** Failures after which the user can still copy the text from the site herself. */
export type BlockedKind = "cross-origin-blocked" | "description-withheld"

function classifyHttpStatus(status: number): "missing" | "refused" | "serverError" {
  if (status === 404 || status === 410) return "missing"
  return status >= 400 && status < 500 ? "refused" : "serverError"
}

/** The message above the Editor, which opens with only the link. */
export function describeFailure(
  failure: Exclude<ImportFailure, { kind: BlockedKind | "cancelled" }>,
): string {
  if (failure.kind === "cannot-write") return t("importing.failures.cannot-write")
  const key = failure.kind === "http-error" ? classifyHttpStatus(failure.status) : failure.kind
  return t("importing.failures.withLinkKept", { reason: t(`importing.failures.${key}`) })
}
