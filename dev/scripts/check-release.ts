import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { runExpoCli } from "./expo-cli";
import { runScript } from "./run-script";

const PLATFORMS = ["ios", "android"];
const NON_RELEASE_SOURCE = /^\/?(dev|test|e2e|bench|server)\//;

async function exportPhoneBundles(projectDirectory: string): Promise<string> {
  const outputDirectory = path.resolve(projectDirectory, "dist/phone");
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeArgs = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  await runExpoCli([
    "export",
    "--source-maps",
    ...platformArgs,
    ...bytecodeArgs,
    "--output-dir",
    outputDirectory,
    projectDirectory,
  ]);
  return outputDirectory;
}

function listBundledSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const mapNames = readdirSync(bundleDirectory).filter((name) => name.endsWith(".map"));
  return mapNames.flatMap(
    (name): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, name), "utf8")).sources,
  );
}

runScript(async () => {
  const releaseDirectory = await exportPhoneBundles(".");
  for (const platform of PLATFORMS) {
    const sources = listBundledSources(releaseDirectory, platform);
    // Without this, a change in the form of the paths would make the check below pass on anything.
    if (!sources.includes("/platform/phone/phone-platform.ts")) {
      throw new Error(`The ${platform} source map does not list the phone adapters`);
    }
    const leakedSources = sources.filter((source) => NON_RELEASE_SOURCE.test(source));
    if (leakedSources.length > 0) {
      throw new Error(`The ${platform} release bundle contains ${leakedSources.join(", ")}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
  await exportPhoneBundles("dev");
});
