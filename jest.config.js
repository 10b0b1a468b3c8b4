const { readdirSync } = require("node:fs")

// Packages that publish only ES modules, or untranspiled React Native source.
const TRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@exodus",
  "@noble",
  "@shopify",
  "dom-serializer",
  "domelementtype",
  "domhandler",
  "domutils",
  "entities",
  "htmlparser2",
  "p-limit",
  "standard-navigation",
  "yocto-queue",
]

module.exports = {
  testTimeout: 180_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/phone"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    setupFilesAfterEnv: readdirSync("test/phone/mocks").map((name) => `./test/phone/mocks/${name}`),
    transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`],
  })),
}
