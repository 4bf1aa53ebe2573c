import { useCallback, useEffect, useRef, useState } from 'react';
import { TaskCancelledError, type TaskOptions } from '../domain/tasks/task';
import { describeError, type ErrorDescription } from '../domain/userError';

interface OperationState {
  isRunning: boolean;
  /** Null until the work reports progress, which work shorter than one time slice never does. */
  progress: number | null;
  error: ErrorDescription | null;
}

export interface Operation extends OperationState {
  /** Never rejects: a failure becomes `error`. A call during a run (a double tap) is ignored. */
  run(work: (options: TaskOptions) => Promise<unknown>): Promise<void>;
  cancel(): void;
  clearError(): void;
}

const IDLE_STATE: OperationState = { isRunning: false, progress: null, error: null };

/** Tracks asynchronous work that the user starts. Unmounting cancels it. */
export function useOperation(): Operation {
  const [state, setState] = useState(IDLE_STATE);
  const activeController = useRef<AbortController | null>(null);

  const run = useCallback<Operation['run']>(async work => {
    if (activeController.current) return;
    const controller = new AbortController();
    activeController.current = controller;
    setState({ ...IDLE_STATE, isRunning: true });

    let error: ErrorDescription | null = null;
    try {
      await work({
        signal: controller.signal,
        onProgress: progress => {
          if (!controller.signal.aborted) setState({ isRunning: true, progress, error: null });
        },
      });
    } catch (thrown) {
      if (!(thrown instanceof TaskCancelledError)) error = describeError(thrown);
    }
    if (controller.signal.aborted) return;
    activeController.current = null;
    setState({ ...IDLE_STATE, error });
  }, []);

  const cancel = useCallback(() => {
    activeController.current?.abort();
    activeController.current = null;
    setState(IDLE_STATE);
  }, []);

  const clearError = useCallback(
    () => setState(current => (current.error ? IDLE_STATE : current)),
    [],
  );

  useEffect(() => cancel, [cancel]);

  return { ...state, run, cancel, clearError };
}
