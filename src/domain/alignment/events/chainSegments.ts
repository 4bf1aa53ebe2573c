import { wrapIndex } from '../../sequence/circularRanges';
import { getRangeLength, type IndexRange } from '../../sequence/indexRange';
import { getBaseMask } from '../../sequence/iupac';
import type { Task } from '../../tasks/task';
import { shiftPath, type ScoredPath } from '../alignmentPath';
import { PAIR_SCORES } from '../baseMasks';
import type { PreparedReference } from '../prepareReference';
import { computeSignificantScore, MATCH_SCORE } from '../scoring';
import { findSeededPath } from '../search/findBestPath';
import { isPlausibleJunction } from './isPlausibleJunction';
import { joinSegments } from './joinSegments';
import { trimWeakEnd, type PairScorer } from './trimWeakEnd';

/** Bounds the work on a read made of many copies of a short repeat. */
const MAXIMUM_SEARCH_DEPTH = 4;

/** A rectangle of the score matrix. On a circle `referenceRange` may lie outside the sequence. */
interface Region {
  strandBases: string;
  reference: PreparedReference;
  scorePair: PairScorer;
  readRange: IndexRange;
  referenceRange: IndexRange;
  depth: number;
}

/** Adds to `path` the other parts of the read that match before and after it on the same strand. */
export function chainSegments(
  strandBases: string,
  reference: PreparedReference,
  path: ScoredPath,
): Task<ScoredPath[]> {
  const { length } = reference.sequence;
  const referenceRange = reference.circular
    ? { start: path.referenceEnd - length, end: path.referenceStart + length }
    : { start: 0, end: length };
  const readRange = { start: 0, end: strandBases.length };
  const scorePair = createPairScorer(strandBases, reference);
  return chainAround(path, {
    strandBases,
    reference,
    scorePair,
    readRange,
    referenceRange,
    depth: 0,
  });
}

/**
 * Each side's region includes the weak end of `path`, which may belong to that side, and the
 * reference bases of `path`, which a duplication covers again.
 */
function* chainAround(path: ScoredPath, region: Region): Task<ScoredPath[]> {
  const { readRange, referenceRange, scorePair } = region;
  const before = yield* searchRegion({
    ...region,
    readRange: { start: readRange.start, end: trimWeakEnd(path, 'start', scorePair).readStart },
    referenceRange: { start: referenceRange.start, end: path.referenceEnd },
  });
  const after = yield* searchRegion({
    ...region,
    readRange: { start: trimWeakEnd(path, 'end', scorePair).readEnd, end: readRange.end },
    referenceRange: { start: path.referenceStart, end: referenceRange.end },
  });

  // A neighbour that cannot be joined is dropped, and the next one is tried.
  const chain = [path];
  for (let index = before.length - 1; index >= 0; index--) {
    yield 1;
    const joined = joinPair(before[index], path, region);
    if (!joined) continue;
    chain.splice(0, 1, ...before.slice(0, index), ...joined);
    break;
  }
  for (let index = 0; index < after.length; index++) {
    yield 1;
    const joined = joinPair(chain[chain.length - 1], after[index], region);
    if (!joined) continue;
    chain.splice(-1, 1, ...joined, ...after.slice(index + 1));
    break;
  }
  return chain;
}

function* searchRegion(region: Region): Task<ScoredPath[]> {
  const { reference, readRange, referenceRange, depth } = region;
  const bases = region.strandBases.slice(readRange.start, readRange.end);
  const minimumScore = computeSignificantScore(bases.length, reference.sequence.length);
  if (depth === MAXIMUM_SEARCH_DEPTH || bases.length * MATCH_SCORE < minimumScore) return [];

  const start = toIndexedPosition(reference, referenceRange.start);
  const range = { start, end: start + getRangeLength(referenceRange) };
  const target = { mode: 'local', index: reference.wordIndex, range } as const;
  const path = yield* findSeededPath(bases, target, minimumScore);
  if (!path) return [];
  const shiftedPath = shiftPath(path, readRange.start, referenceRange.start - start);
  return yield* chainAround(shiftedPath, { ...region, depth: depth + 1 });
}

/** Each segment keeps the score that it had before its end was adjusted. */
function joinPair(left: ScoredPath, right: ScoredPath, region: Region): ScoredPath[] | null {
  const { strandBases, reference, scorePair } = region;
  if (!isPlausibleJunction({ left, right }, strandBases.length, reference)) return null;
  const junction = joinSegments({ left, right }, scorePair);
  if (!junction) return null;
  return [
    { ...junction.left, score: left.score },
    { ...junction.right, score: right.score },
  ];
}

function createPairScorer(strandBases: string, reference: PreparedReference): PairScorer {
  const { masks } = reference.wordIndex;
  return (readIndex, referenceIndex) =>
    PAIR_SCORES[getBaseMask(strandBases[readIndex])][
      masks[toIndexedPosition(reference, referenceIndex)]
    ];
}

function toIndexedPosition(
  { rotation, sequence }: PreparedReference,
  referenceIndex: number,
): number {
  return wrapIndex(referenceIndex - rotation, sequence.length);
}
