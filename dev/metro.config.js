const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");
const releaseConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, "..")];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

// Uniwind resolves this path from the working directory, which the npm scripts set to the repository root.
module.exports = withUniwindConfig(config, { cssEntryFile: "./theme.css" });
