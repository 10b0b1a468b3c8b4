const BUNDLE_TYPE_IDENTIFIER = "app.butterdish.bundle"
// These two repeat kitchen/exchange/bundle/bundleFormat.ts, which the app config cannot import.
const BUNDLE_EXTENSION = "butterdish"
const BUNDLE_MIME_TYPE = "application/vnd.butterdish+json"

/** For `ios.infoPlist`. */
const transferInfoPlist = {
  UTExportedTypeDeclarations: [
    {
      UTTypeIdentifier: BUNDLE_TYPE_IDENTIFIER,
      UTTypeDescription: "Butterdish recipes",
      // Not "public.json": Mail and Files would display the bundle's text instead of offering the app.
      UTTypeConformsTo: ["public.data", "public.content"],
      UTTypeTagSpecification: {
        "public.filename-extension": [BUNDLE_EXTENSION],
        "public.mime-type": [BUNDLE_MIME_TYPE],
      },
    },
  ],
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: "Butterdish recipes",
      CFBundleTypeRole: "Viewer",
      LSHandlerRank: "Owner",
      LSItemContentTypes: [BUNDLE_TYPE_IDENTIFIER],
    },
  ],
  // The app receives a copy, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
}

function createViewFilter(data) {
  return { action: "VIEW", category: ["DEFAULT"], data }
}

/** For `android.intentFilters`. Messaging apps give an unknown extension a generic type, or none. */
const transferIntentFilters = [
  createViewFilter([
    { scheme: "content", mimeType: BUNDLE_MIME_TYPE },
    { scheme: "content", mimeType: "application/octet-stream" },
  ]),
  createViewFilter([{ scheme: "content" }]),
]

module.exports = { transferInfoPlist, transferIntentFilters }
