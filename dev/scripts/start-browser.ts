import { startPrintService } from "@/dev/print-service/print-service";
import { runExpoCli } from "./expo-cli";
import { runScript } from "./run-script";

const appPort = Number(process.env.APP_PORT ?? 8081);

runScript(async () => {
  const printService = await startPrintService(appPort);
  console.log(`ShotDocket: http://localhost:${appPort}`);
  await runExpoCli(["start", "dev", "--localhost", "--port", String(appPort)]);
  await printService.close();
});
