import { runScript } from "./run-script";
import { exportWebBuild, serveWebBuild } from "./web-build";

runScript(async () => {
  await exportWebBuild();
  await serveWebBuild(Number(process.argv[2]));
});
