// Runs anchor steps until the crash point in argv, then sends itself SIGKILL. A crash point is the result of a step,
// or a chain method, in which case the process dies inside the step while it holds the lock.
import { createAnchorChain } from "@/server/anchor/anchor-chain";
import { runAnchorStep } from "@/server/anchor/anchor-step";
import { readServerConfig } from "@/server/config";
import { createPool } from "@/server/database/create-pool";
import { runCommand } from "@/server/process-lifecycle";

const MAX_STEP_COUNT = 100;
const crashPoint = process.argv[2];

function killProcess() {
  process.kill(process.pid, "SIGKILL");
}

runCommand(async () => {
  const config = readServerConfig(process.env);
  const pool = createPool(config.databaseUrl);
  const chain = createAnchorChain(config);
  const chainMethod = chain[crashPoint];
  if (chainMethod) {
    chain[crashPoint] = (argument) => chainMethod(argument).then(killProcess);
  }
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
    if ((await runAnchorStep(pool, chain, 0)) === crashPoint) {
      killProcess();
    }
  }
  await pool.end();
});
