export const BUNDLE_VERSION = 1
/** The value of a bundle's `format` field. It identifies a later version whose shape differs. */
export const BUNDLE_FORMAT = "butterdish-bundle"
export const BUNDLE_EXTENSION = "butterdish"
export const BUNDLE_MIME_TYPE = "application/vnd.butterdish+json"
