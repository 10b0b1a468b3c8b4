const { withGradleProperties } = require("expo/config-plugins")

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB"
const DATABASE_SIZE_MB = 1024

/** Raises AsyncStorage's default limit on Android, 6 MB, which about 2,000 recipes would fill. */
module.exports = function withLargeAsyncStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ]
    return gradleConfig
  })
}
