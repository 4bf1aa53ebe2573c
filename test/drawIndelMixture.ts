import { drawInteger, drawSequence, type Random } from '../src/domain/sample/random';
import type { IndexRange } from '../src/domain/sequence/indexRange';
import { reverseComplement } from '../src/domain/sequence/iupac';
import { RELIABLE_QUALITY } from '../src/domain/sequence/read';
import type { CalledSignal } from '../src/domain/trace/measureTrace';
import { listIndexesWithout, mixAlleles } from './mixAlleles';
import { drawItem } from './sequenceMutations';

const CLEAN_LENGTH_BEFORE = 50;
const CLEAN_LENGTH_AFTER = 80;
const FLANK_LENGTH = 500;
const JUNCTION_RADIUS = 2;

/** A second peak of the source's own at a junction would leave the true position undefined. */
function listCleanStarts({ quals }: CalledSignal, cleanRange: IndexRange, length: number) {
  const isReliable = (index: number) =>
    Math.min(...quals.slice(index - JUNCTION_RADIUS, index + JUNCTION_RADIUS)) >= RELIABLE_QUALITY;
  return [...quals.keys()]
    .slice(cleanRange.start + CLEAN_LENGTH_BEFORE, cleanRange.end - CLEAN_LENGTH_AFTER - length)
    .filter(start => isReliable(start) && isReliable(start + length));
}

/**
 * Draws a heterozygous insertion or deletion of 1 to 50 bases inside `cleanRange` of `source`, with
 * a share of 30 to 70%, and a reference on either strand. One allele is the source and the other
 * lacks a range of it; the reference is the longer for a deletion and the shorter for an insertion.
 */
export function drawIndelMixture(random: Random, source: CalledSignal, cleanRange: IndexRange) {
  const length = drawInteger(random, 1, 50);
  const start = drawItem(random, listCleanStarts(source, cleanRange, length));
  const isDeletion = random() < 0.5;
  const isReversed = random() < 0.5;
  const share = 0.3 + 0.4 * random();
  const shorterShare = isDeletion ? share : 1 - share;

  const baseCount = source.calls.length;
  const signal = mixAlleles(source, [
    { sourceIndexes: listIndexesWithout(baseCount), share: 1 - shorterShare },
    {
      sourceIndexes: listIndexesWithout(baseCount, start, length),
      share: shorterShare,
      mobilityOffset: 0.4 * (random() - 0.5),
    },
  ]);

  const forward =
    drawSequence(random, FLANK_LENGTH) + source.calls + drawSequence(random, FLANK_LENGTH);
  const longer = isReversed ? reverseComplement(forward) : forward;
  let gapStart = isReversed ? longer.length - FLANK_LENGTH - start - length : FLANK_LENGTH + start;
  while (longer[gapStart - 1] === longer[gapStart - 1 + length]) gapStart--;
  const shorter = longer.slice(0, gapStart) + longer.slice(gapStart + length);

  return {
    signal,
    /** The index in the calls at which the alleles diverge. */
    breakpoint: start,
    reference: isDeletion ? longer : shorter,
    expected: isDeletion
      ? { shift: -length, refPos: gapStart + 1 }
      : { shift: length, refPos: gapStart },
  };
}
