import path from "node:path";
import { type ExpoConfig, getConfig } from "expo/config";

// Native builds use the root config. This project only serves JavaScript, so it needs no plugins.
const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.join(__dirname, ".."), {
  skipPlugins: true,
}).exp;

export default {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/icon.png" },
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
