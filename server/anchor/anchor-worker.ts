import type { FastifyBaseLogger } from "fastify";
import type { Pool } from "pg";
import type { AnchorChain } from "@/server/anchor/anchor-chain";
import { runAnchorStep } from "@/server/anchor/anchor-step";
import { describeError } from "@/server/describe-error";

interface AnchorWorker {
  /** Resolves once the running step has finished. */
  stop: () => Promise<void>;
}

const MAX_STEP_DELAY_MS = 2_000;

export function startAnchorWorker(
  pool: Pool,
  chain: AnchorChain,
  batchIntervalMs: number,
  logger: FastifyBaseLogger,
): AnchorWorker {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let runningStep = runStepAndScheduleNext();

  async function runStepAndScheduleNext(): Promise<void> {
    try {
      const result = await runAnchorStep(pool, chain, batchIntervalMs);
      if (result !== "idle") {
        logger.info({ result }, "Anchor step completed");
      }
    } catch (error) {
      logger.error({ cause: describeError(error) }, "Anchor step failed and will be retried");
    }
    const delayMs = Math.min(batchIntervalMs, MAX_STEP_DELAY_MS);
    timer = setTimeout(() => {
      runningStep = runStepAndScheduleNext();
    }, delayMs);
  }

  return {
    async stop() {
      await runningStep;
      clearTimeout(timer);
    },
  };
}
