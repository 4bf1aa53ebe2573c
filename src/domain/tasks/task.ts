/**
 * Long work, written as a generator that yields its completed fraction (0 to 1) every few
 * milliseconds. Hot loops belong in plain functions that the generator calls.
 */
export type Task<Result> = Generator<number, Result, void>;

export interface TaskOptions {
  /** An AbortSignal. */
  signal?: { readonly aborted: boolean };
  onProgress?: (fraction: number) => void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('Task cancelled: signal.aborted is true');
    this.name = 'TaskCancelledError';
  }
}

/** On a phone a zero timeout fires at the next frame, so a slice fills most of one frame. */
const SLICE_DURATION_MS = 12;

/**
 * Returns a function for long work to await between steps. Once per time slice it reports progress
 * and yields to the event loop. It rejects with TaskCancelledError after `options.signal` aborts.
 */
export function createCheckpoint(options: TaskOptions): (fraction: number) => Promise<void> {
  let sliceStartTime = Date.now();
  return async fraction => {
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      options.onProgress?.(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    throwIfCancelled(options);
  };
}

export function throwIfCancelled({ signal }: TaskOptions): void {
  if (signal?.aborted) throw new TaskCancelledError();
}

/** Runs `task` in time slices, so that the UI stays responsive. */
export async function runTask<Result>(
  task: Task<Result>,
  options: TaskOptions = {},
): Promise<Result> {
  const passCheckpoint = createCheckpoint(options);
  throwIfCancelled(options);
  let step = task.next();
  while (!step.done) {
    await passCheckpoint(step.value);
    step = task.next();
  }
  return step.value;
}

/** Runs `task` to completion without yielding to the event loop. */
export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Maps a subtask's progress into the parent task's interval from `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
