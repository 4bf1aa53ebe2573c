import { getRangeLength, type IndexRange } from '../../sequence/indexRange';
import { getBaseMask } from '../../sequence/iupac';
import type { Task } from '../../tasks/task';
import { shiftPath, type AlignmentPath, type ScoredPath } from '../alignmentPath';
import { PAIR_SCORES } from '../baseMasks';
import { wrapIndex } from '../circularRanges';
import type { PreparedReference } from '../prepareReference';
import { computeSignificantScore, MATCH_SCORE } from '../scoring';
import { findSeededPath } from '../search/findBestPath';
import { joinSegments } from './joinSegments';
import { trimWeakEnd, type PairScorer } from './trimWeakEnd';

/** Bounds the work on a read made of many copies of a short repeat. */
const MAXIMUM_SEARCH_DEPTH = 4;

/**
 * On a circle, a read across a long duplication also fits the deletion of everything else. That
 * reading is refused when it leaves under half of the circle and fewer bases than any plasmid has.
 */
const MINIMUM_PLASMID_LENGTH = 1000;

interface SegmentChain {
  /** See `PlacedRead.segments`. */
  segments: AlignmentPath[];
  /** The sum of the segments' local scores. */
  totalScore: number;
}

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
): Task<SegmentChain> {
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
function* chainAround(path: ScoredPath, region: Region): Task<SegmentChain> {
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

  let chain: SegmentChain = { segments: [path], totalScore: path.score };
  if (before) chain = joinChains(before, chain, region) ?? chain;
  yield 1;
  if (after) chain = joinChains(chain, after, region) ?? chain;
  return chain;
}

function* searchRegion(region: Region): Task<SegmentChain | null> {
  const { reference, readRange, referenceRange, depth } = region;
  const bases = region.strandBases.slice(readRange.start, readRange.end);
  const minimumScore = computeSignificantScore(bases.length, reference.sequence.length);
  if (depth === MAXIMUM_SEARCH_DEPTH || bases.length * MATCH_SCORE < minimumScore) return null;

  const start = toIndexedPosition(reference, referenceRange.start);
  const range = { start, end: start + getRangeLength(referenceRange) };
  const target = { mode: 'local', index: reference.wordIndex, range } as const;
  const path = yield* findSeededPath(bases, target, minimumScore);
  if (!path) return null;
  const shiftedPath = shiftPath(path, readRange.start, referenceRange.start - start);
  return yield* chainAround(shiftedPath, { ...region, depth: depth + 1 });
}

function joinChains(
  first: SegmentChain,
  second: SegmentChain,
  { reference, scorePair }: Region,
): SegmentChain | null {
  const left = first.segments[first.segments.length - 1];
  const junction = joinSegments({ left, right: second.segments[0] }, scorePair);
  if (!junction) return null;

  const { length } = reference.sequence;
  const keptLength = length - (junction.right.referenceStart - junction.left.referenceEnd);
  if (reference.circular && keptLength < Math.min(length / 2, MINIMUM_PLASMID_LENGTH)) return null;
  return {
    segments: [
      ...first.segments.slice(0, -1),
      junction.left,
      junction.right,
      ...second.segments.slice(1),
    ],
    totalScore: first.totalScore + second.totalScore,
  };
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
