import { readServerConfig } from "@/server/config";
import { runCommand, waitForShutdownSignal } from "@/server/process-lifecycle";
import { startServer } from "@/server/start-server";

runCommand(async () => {
  const server = await startServer(readServerConfig(process.env));
  await waitForShutdownSignal();
  await server.stop();
});
