import { reverseComplement } from '../sequence/iupac';
import { runTask, type Task, type TaskOptions } from '../tasks/task';
import type { AlignableRead, Alignment } from './alignment';
import { encodeMasks } from './baseMasks';
import { prepareReference, type AlignableReference } from './prepareReference';
import { buildAlignment } from './result/buildAlignment';
import { computeSignificantScore } from './scoring';
import { findBestPath } from './search/findBestPath';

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
  const { sequence, circular, masks } = yield* prepareReference(reference);
  const strands = [read.bases, reverseComplement(read.bases)];
  const minimumScore = computeSignificantScore(read.bases.length, sequence.length);
  const path = yield* findBestPath('local', strands.map(encodeMasks), masks, minimumScore);
  if (!path) return null;
  return buildAlignment({
    read,
    orientation: path.strandIndex === 0 ? 'fwd' : 'rev',
    strandBases: strands[path.strandIndex],
    referenceSequence: sequence,
    isCircular: circular,
    score: path.score,
    segments: [path],
  });
}
