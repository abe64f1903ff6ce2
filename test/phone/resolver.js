const { resolver: presetResolverPath } = require("jest-expo/jest-preset");
const resolveWithoutNativeWorklets = require("react-native-worklets/jest/resolver");

const resolveWithPreset = require(presetResolverPath);

/** Jest takes one resolver, and both React Native and react-native-worklets need theirs. */
module.exports = (request, options) =>
  resolveWithoutNativeWorklets(request, {
    ...options,
    defaultResolver: (_request, { extensions }) => resolveWithPreset(request, { ...options, extensions }),
  });
