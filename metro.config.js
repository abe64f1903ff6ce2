const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const config = getDefaultConfig(__dirname);

// Checkouts share Metro's cache, but a transformed "use dom" module contains its absolute path.
config.cacheVersion = __dirname;

// With inline requires a phone evaluates a module at its first use, so pdf-lib and exifreader do not delay the launch.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform !== "web" },
});

module.exports = withUniwindConfig(config, { cssEntryFile: "./theme.css" });
