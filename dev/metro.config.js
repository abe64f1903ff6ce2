const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");
const releaseConfig = require("../metro.config");

// dev/ is an npm workspace, so Expo serves lazy bundles and DOM components from the whole repository.
const config = getDefaultConfig(__dirname);
config.cacheVersion = releaseConfig.cacheVersion;
config.watchFolders = [releaseConfig.projectRoot];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

// Uniwind resolves this path from the working directory, which the npm scripts set to the repository root.
module.exports = withUniwindConfig(config, { cssEntryFile: "./theme.css" });
