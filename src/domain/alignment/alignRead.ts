import { runTask, scaleProgress, type Task, type TaskOptions } from '../tasks/task';
import type { AlignableRead, Alignment } from './alignment';
import { placeRead } from './placeRead';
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
  const placedRead = yield* scaleProgress(placeRead(read, preparedReference), 0.05, 1);
  return placedRead && (yield* scaleProgress(buildAlignment(placedRead), 1, 1));
}
