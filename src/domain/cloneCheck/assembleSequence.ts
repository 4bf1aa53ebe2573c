import { getVariantType } from '../annotation/variant';
import type { MixedSite } from '../genotype/mixedSites';
import { wrapIndex } from '../sequence/circularRanges';
import { getRangeLength } from '../sequence/indexRange';
import { areCodesCompatible, isBase, mergeCodes } from '../sequence/iupac';
import type { MergedDifference } from './cloneCheck';
import type { ReadEvidence } from './readEvidence';

/**
 * Returns the clone's sequence in the reference's frame. A base that no read covers is N, a disputed
 * substitution or one of `standingSites` is an ambiguity code, and a disputed indel is a run of N.
 */
export function assembleSequence(
  reads: readonly ReadEvidence[],
  differences: readonly MergedDifference[],
  standingSites: readonly MixedSite[],
  sequence: string,
): string {
  const calls = listMatchingCalls(reads, sequence);
  const insertions = new Map<number, string>();
  // Where two differences overlap, the better-read one is applied last.
  const applied = differences
    .filter(isApplied)
    .sort((first, second) => first.supporting[0].quality - second.supporting[0].quality);

  for (const difference of applied) {
    const { start, end, bases } = difference;
    const isDisputed = difference.status === 'disputed';
    if (getVariantType(difference) === 'sub') {
      calls[start] = isDisputed ? mergeCodes(calls[start] ?? bases, bases) : bases;
      continue;
    }
    for (let index = start; index < end; index++)
      calls[index % sequence.length] = isDisputed ? 'N' : '';
    const insertedBases = isDisputed
      ? 'N'.repeat(Math.max(0, bases.length - getRangeLength(difference)))
      : bases;
    if (insertedBases !== '') insertions.set(wrapIndex(end - 1, sequence.length), insertedBases);
  }
  for (const { referenceIndex, bases } of standingSites)
    calls[referenceIndex] = mergeCodes(...bases);
  return calls.map((call, index) => (call ?? 'N') + (insertions.get(index) ?? '')).join('');
}

function isApplied({ status, supporting, contradicting }: MergedDifference): boolean {
  if (status === 'unresolved')
    return contradicting.every(call => call.quality < supporting[0].quality);
  return status !== 'overruled';
}

/** For each reference base, the best call that fits it, or null. It fills in an N of the reference. */
function listMatchingCalls(reads: readonly ReadEvidence[], sequence: string): (string | null)[] {
  const calls = new Array<string | null>(sequence.length).fill(null);
  const bestWeights = new Uint16Array(sequence.length);
  for (const { start, observations } of reads) {
    observations.forEach(({ code, quality }, offset) => {
      const index = (start + offset) % sequence.length;
      const weight = isBase(code) ? quality + 2 : 1;
      if (weight > bestWeights[index] && areCodesCompatible(code, sequence[index])) {
        calls[index] = code;
        bestWeights[index] = weight;
      }
    });
  }
  return calls;
}
