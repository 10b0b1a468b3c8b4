const { getDefaultConfig } = require("expo/metro-config")

// These values are compiled into the bundle, and Metro's cache would keep those of an earlier build.
const publicVariables = Object.entries(process.env).filter(([name]) =>
  /^EXPO_PUBLIC_(GOOGLE|EXTENSION)_/.test(name),
)

module.exports = {
  ...getDefaultConfig(__dirname),
  cacheVersion: JSON.stringify(publicVariables.sort()),
}
