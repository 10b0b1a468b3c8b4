const { getConfig } = require("expo/config")
const path = require("node:path")

const { name, slug, web, experiments } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp

module.exports = { name, slug, web, experiments, platforms: ["web"] }
