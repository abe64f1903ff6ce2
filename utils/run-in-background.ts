/** For work that nobody awaits and that runs again later if it fails. */
export function runInBackground(taskName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => console.warn(`Background task ${taskName} failed`, error));
}
