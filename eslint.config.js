const { defineConfig } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")
const globals = require("globals")

// A layer may import only the layers after it.
const LAYERS = ["./app", "./components", "./hooks", "./stores", "./services", "./kitchen"]
const SHIPPED_PATHS = [
  ...LAYERS,
  "./assets",
  "./config",
  "./extension",
  "./i18n",
  "./theme",
  "./validators",
  "./index.ts",
  "./index.web.ts",
]
const PLATFORM_SERVICES = ["./services/native", "./services/browser"]

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: SHIPPED_PATHS, from: ["./dev", "./test", "./scripts"] },
  { target: ["./app", "./components", "./hooks", "./stores"], from: PLATFORM_SERVICES },
  { target: "./services/!(native|browser)/**", from: PLATFORM_SERVICES },
  { target: "./services/native", from: "./services/browser" },
  { target: "./services/browser", from: "./services/native" },
]

// Not available in Hermes, the phones' JavaScript engine, or not supplied by Expo.
const NON_HERMES_PROPERTIES = [
  ...["toSorted", "groupBy", "fromAsync", "toBase64", "fromBase64", "formatToParts"].map(
    (property) => ({ property }),
  ),
  ...["Segmenter", "ListFormat", "RelativeTimeFormat", "DisplayNames"].map((property) => ({
    object: "Intl",
    property,
  })),
  { property: "throwIfAborted" },
]
const NON_HERMES_GLOBALS = ["crypto", "DOMParser", "indexedDB", "localStorage", "Buffer"]

module.exports = defineConfig([
  { ignores: ["dist", ".build", "**/.expo", "android", "ios", "public/vendor", "dev/public"] },
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // This rule applies only to builds that use the React Compiler.
      "react-hooks/incompatible-library": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["**/*.test.*", "test/**"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["{app,components,hooks,i18n,services,stores,theme,validators}/**"],
    ignores: ["**/*.test.*", "**/*.web.*", "services/browser/**"],
    rules: {
      "no-restricted-globals": ["error", ...NON_HERMES_GLOBALS],
      "no-restricted-properties": ["error", ...NON_HERMES_PROPERTIES],
    },
  },
  {
    files: ["kitchen/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ regex: "^(react|expo)(-|/|$)" }] }],
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "navigator",
        "fetch",
        ...NON_HERMES_GLOBALS,
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now" },
        ...NON_HERMES_PROPERTIES,
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  // Playwright reads a fixture's dependencies from its object pattern, which may be empty.
  { files: ["test/browser/**"], rules: { "no-empty-pattern": "off" } },
  { files: ["test/phone/**"], languageOptions: { globals: globals.jest } },
])
