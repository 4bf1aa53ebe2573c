import { runTask, scaleProgress, type Task, type TaskOptions } from '../tasks/task';
import type { AlignableRead, Alignment } from './alignment';
import { mapRead } from './mapRead';
import { prepareReference, type AlignableReference } from './prepareReference';
import { buildAlignment } from './result/buildAlignment';

/** Aligns both strands of `read` locally. Resolves to null when no alignment is significant. */
export function alignRead(
  read: AlignableRead,
  reference: AlignableReference,
  options?: TaskOptions,
): Promise<Alignment | null> {
  return runTask(alignReadTask(read, reference), options);
}

/** `alignRead` as a Task. */
export function* alignReadTask(
  read: AlignableRead,
  reference: AlignableReference,
): Task<Alignment | null> {
  const preparedReference = yield* scaleProgress(prepareReference(reference), 0, 0.05);
  const mappedRead = yield* scaleProgress(mapRead(read, preparedReference), 0.05, 1);
  return mappedRead && (yield* scaleProgress(buildAlignment(mappedRead), 1, 1));
}
