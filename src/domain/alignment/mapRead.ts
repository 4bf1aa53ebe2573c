import { reverseComplement } from '../sequence/iupac';
import { scaleProgress, type Task } from '../tasks/task';
import type { AlignableRead } from './alignment';
import { shiftPath } from './alignmentPath';
import { chainSegments } from './events/chainSegments';
import { prepareReference, type PreparedReference } from './prepareReference';
import type { MappedRead } from './result/mappedRead';
import { overhangsReference } from './result/measureCoverage';
import { computeSignificantScore, SIGNIFICANT_EXTENSION_SCORE } from './scoring';
import { findBestPath } from './search/findBestPath';

/**
 * Maps `read` to `reference`. A linear reference counts as a circle for a read that runs off one
 * end and carries on at the other, because a pasted plasmid does not say that it is one.
 */
export function* mapRead(
  read: AlignableRead,
  reference: PreparedReference,
): Task<MappedRead | null> {
  const mappedRead = yield* scaleProgress(mapOnTopology(read, reference), 0, 0.9);
  if (reference.circular || !mayCrossOrigin(read, reference, mappedRead)) return mappedRead;

  const circle = yield* scaleProgress(
    prepareReference({ sequence: reference.sequence, circular: true }),
    0.9,
    0.9,
  );
  const wrappedRead = yield* scaleProgress(mapOnTopology(read, circle), 0.9, 1);
  const requiredScore = (mappedRead?.totalScore ?? 0) + SIGNIFICANT_EXTENSION_SCORE;
  return wrappedRead && wrappedRead.totalScore >= requiredScore ? wrappedRead : mappedRead;
}

function mayCrossOrigin(
  { bases }: AlignableRead,
  { sequence }: PreparedReference,
  linearMapping: MappedRead | null,
): boolean {
  if (linearMapping) return overhangsReference(linearMapping);
  // Only a very short read can match on both sides of the origin and be significant on neither.
  return bases.length < 2 * computeSignificantScore(bases.length, sequence.length);
}

function* mapOnTopology(
  read: AlignableRead,
  reference: PreparedReference,
): Task<MappedRead | null> {
  const { sequence, circular, wordIndex: index, rotation } = reference;
  const strands = [read.bases, reverseComplement(read.bases)];
  yield 0;
  // A path with a positive score spans under twice the read, so that much of a second copy suffices.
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
