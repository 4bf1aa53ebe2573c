import { reverseComplement } from '../sequence/iupac';
import { scaleProgress, type Task } from '../tasks/task';
import type { AlignableRead } from './alignment';
import { shiftPath } from './alignmentPath';
import { chainSegments } from './events/chainSegments';
import { prepareReference, type PreparedReference } from './prepareReference';
import { overhangsReference } from './result/measureCoverage';
import type { PlacedRead } from './result/placedRead';
import { computeSignificantScore, SIGNIFICANT_EXTENSION_SCORE } from './scoring';
import { findBestPath } from './search/findBestPath';

/**
 * Places `read` on `reference`. A linear reference counts as a circle for a read that runs off one
 * end and carries on at the other, because a pasted plasmid does not say that it is one.
 */
export function* placeRead(
  read: AlignableRead,
  reference: PreparedReference,
): Task<PlacedRead | null> {
  const placedRead = yield* scaleProgress(placeOnTopology(read, reference), 0, 0.9);
  if (reference.circular || !mayCrossOrigin(read, reference, placedRead)) return placedRead;

  const circle = yield* scaleProgress(
    prepareReference({ sequence: reference.sequence, circular: true }),
    0.9,
    0.9,
  );
  const wrappedRead = yield* scaleProgress(placeOnTopology(read, circle), 0.9, 1);
  const requiredScore = (placedRead?.totalScore ?? 0) + SIGNIFICANT_EXTENSION_SCORE;
  return wrappedRead && wrappedRead.totalScore >= requiredScore ? wrappedRead : placedRead;
}

function mayCrossOrigin(
  { bases }: AlignableRead,
  { sequence }: PreparedReference,
  linearPlacement: PlacedRead | null,
): boolean {
  if (linearPlacement) return overhangsReference(linearPlacement);
  // Only a very short read can match on both sides of the origin and be significant on neither.
  return bases.length < 2 * computeSignificantScore(bases.length, sequence.length);
}

function* placeOnTopology(
  read: AlignableRead,
  reference: PreparedReference,
): Task<PlacedRead | null> {
  const { sequence, circular, wordIndex: index, rotation } = reference;
  const strands = [read.bases, reverseComplement(read.bases)];
  yield 0;
  // A path with a positive score spans under twice the read, so that much of a second lap suffices.
  const end = Math.min(index.masks.length, sequence.length + 2 * read.bases.length);
  const target = { mode: 'local', index, range: { start: 0, end } } as const;
  const minimumScore = computeSignificantScore(read.bases.length, sequence.length);
  const path = yield* findBestPath(strands, target, minimumScore);
  if (!path) return null;

  const strandBases = strands[path.strandIndex];
  const chainTask = chainSegments(strandBases, reference, shiftPath(path, 0, rotation));
  const segments = yield* scaleProgress(chainTask, 1, 1);
  return {
    read,
    orientation: path.strandIndex === 0 ? 'fwd' : 'rev',
    strandBases,
    referenceSequence: sequence,
    isCircular: circular,
    score: path.score,
    totalScore: segments.reduce((sum, segment) => sum + segment.score, 0),
    segments,
  };
}
