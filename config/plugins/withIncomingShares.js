const { withPlugins } = require("expo/config-plugins")

/** Lists the app in other apps' Share menus, for text and links. */
module.exports = function withIncomingShares(config) {
  const options = {
    ios: {
      enabled: true,
      appGroupId: `group.${config.ios.bundleIdentifier}`,
      activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
    },
    android: { enabled: true, singleShareMimeTypes: ["text/plain"] },
  }
  // expo-sharing writes `scheme` into native files as one string. An array crashes its iOS extension.
  const { scheme } = config
  const [mainScheme] = [scheme].flat()
  return { ...withPlugins({ ...config, scheme: mainScheme }, [["expo-sharing", options]]), scheme }
}
