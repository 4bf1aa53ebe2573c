import type { IndexRange } from '../sequence/indexRange';
import { getBaseMask, MASK_BY_CHAR_CODE, reverseComplement } from '../sequence/iupac';

/** A shorter motif, such as a restriction site, would match by chance with one mismatch. */
const MINIMUM_PRIMER_LENGTH = 15;
const BASES_PER_ALLOWED_MISMATCH = 10;

const N_MASK = getBaseMask('N');
/** A bit outside the four bases' bits. It makes an N in the read match only an N in the motif. */
const UNCALLED_MASK = 16;

export interface MotifMatch {
  /** Indexes in the searched bases. */
  range: IndexRange;
  /** 'opposite' when the motif's reverse complement matches, 'both' for a palindromic site. */
  strand: 'same' | 'opposite' | 'both';
  mismatchCount: number;
}

export function getMismatchLimit(motif: string): number {
  if (motif.length < MINIMUM_PRIMER_LENGTH) return 0;
  return Math.floor(motif.length / BASES_PER_ALLOWED_MISMATCH);
}

/** Finds a non-empty IUPAC motif on both strands. Sorts by mismatch count, then by position. */
export function findMotif(bases: string, motif: string): MotifMatch[] {
  const readMasks = encodeMasks(bases, UNCALLED_MASK);
  const sameMasks = encodeMasks(motif, N_MASK | UNCALLED_MASK);
  const oppositeMasks = encodeMasks(reverseComplement(motif), N_MASK | UNCALLED_MASK);
  const mismatchLimit = getMismatchLimit(motif);

  const matches: MotifMatch[] = [];
  for (let start = 0; start + motif.length <= bases.length; start++) {
    const sameCount = countMismatches(readMasks, start, sameMasks, mismatchLimit);
    const oppositeCount = countMismatches(readMasks, start, oppositeMasks, mismatchLimit);
    if (sameCount > mismatchLimit && oppositeCount > mismatchLimit) continue;
    const betterStrand = sameCount < oppositeCount ? 'same' : 'opposite';
    matches.push({
      range: { start, end: start + motif.length },
      strand: sameCount === oppositeCount ? 'both' : betterStrand,
      mismatchCount: Math.min(sameCount, oppositeCount),
    });
  }
  return matches.sort(
    (first, second) =>
      first.mismatchCount - second.mismatchCount || first.range.start - second.range.start,
  );
}

function encodeMasks(codes: string, maskForN: number): Uint8Array {
  const masks = new Uint8Array(codes.length);
  for (let index = 0; index < codes.length; index++) {
    const mask = MASK_BY_CHAR_CODE[codes.charCodeAt(index)];
    masks[index] = mask === N_MASK ? maskForN : mask;
  }
  return masks;
}

/** Stops counting at `limit` + 1. */
function countMismatches(
  readMasks: Uint8Array,
  start: number,
  motifMasks: Uint8Array,
  limit: number,
): number {
  const motifLength = motifMasks.length;
  let mismatchCount = 0;
  for (let offset = 0; offset < motifLength && mismatchCount <= limit; offset++) {
    if ((readMasks[start + offset] & motifMasks[offset]) === 0) mismatchCount++;
  }
  return mismatchCount;
}
