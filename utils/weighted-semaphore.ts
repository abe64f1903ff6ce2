export type WeightedSemaphore = <Result>(weight: number, task: () => Promise<Result>) => Promise<Result>;

/** Starts tasks in FIFO order while their total weight fits `capacity`. A task heavier than `capacity` runs alone. */
export function createWeightedSemaphore(capacity: number): WeightedSemaphore {
  const queue: { weight: number; start: () => void }[] = [];
  let activeWeight = 0;

  function startQueuedTasks(): void {
    while (queue[0] && (activeWeight === 0 || activeWeight + queue[0].weight <= capacity)) {
      activeWeight += queue[0].weight;
      queue.shift()?.start();
    }
  }

  return async function runTask(weight, task) {
    await new Promise<void>((start) => {
      queue.push({ weight, start });
      startQueuedTasks();
    });
    try {
      return await task();
    } finally {
      activeWeight -= weight;
      startQueuedTasks();
    }
  };
}
