import { createCheckpoint, type TaskOptions } from '../../domain/tasks/task';

/** Handles one entry of a backup. */
export type Step = () => Promise<void>;

/** Runs `steps` in order, with progress and cancellation between them. */
export async function runSteps(steps: readonly Step[], options: TaskOptions): Promise<void> {
  const passCheckpoint = createCheckpoint(options);
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    await passCheckpoint((index + 1) / steps.length);
  }
}
