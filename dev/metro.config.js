const { existsSync } = require("node:fs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");
const releaseConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, "..")];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

// The dev server addresses lazy bundles and DOM components relative to dev/, and a URL drops the leading "../".
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isBundleEntry = path.resolve(context.originModulePath) === __dirname && moduleName.startsWith("./");
  const isOutsideProject = isBundleEntry && !existsSync(path.join(__dirname, path.dirname(moduleName)));
  return context.resolveRequest(context, isOutsideProject ? `.${moduleName}` : moduleName, platform);
};

// Uniwind resolves this path from the working directory, which the npm scripts set to the repository root.
module.exports = withUniwindConfig(config, { cssEntryFile: "./theme.css" });
