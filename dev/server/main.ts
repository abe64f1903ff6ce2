import { readDatabaseUrl, readPort } from "@/server/config";
import { runCommand, waitForShutdownSignal } from "@/server/process-lifecycle";
import { startDevServer } from "./start-dev-server";

runCommand(async () => {
  const server = await startDevServer({ databaseUrl: readDatabaseUrl(process.env), port: readPort(process.env) });
  console.log(`For npm run dev:    EXPO_PUBLIC_STAMP_URL=${server.url}`);
  console.log(`For npm run verify: CHAIN_RPC_URL=${server.chainRpcUrl}`);
  await waitForShutdownSignal();
  await server.stop();
});
