import { GAP, mergeCodes } from '../sequence/iupac';
import type { ConflictRule } from './consensus';

/** One read's side of an overlap column. */
export interface ColumnCall {
  /** An IUPAC code or GAP. */
  code: string;
  quality: number;
  /** The code for the two bases that the read shows here, or null. */
  mixedCode: string | null;
}

interface ResolvedColumn {
  /** An IUPAC code, or GAP when the base is dropped. */
  code: string;
  quality: number;
  /** Null when the reads simply agree. */
  rule: ConflictRule | null;
}

/** `qualityGap` is the lead with which one side wins. With Infinity, quality settles nothing. */
export function resolveColumn(
  first: ColumnCall,
  second: ColumnCall,
  qualityGap: number,
): ResolvedColumn {
  if (first.code === GAP) return resolveGapColumn(second, first.quality, qualityGap);
  if (second.code === GAP) return resolveGapColumn(first, second.quality, qualityGap);

  const [higher, lower] = first.quality >= second.quality ? [first, second] : [second, first];
  if (first.mixedCode !== null && first.mixedCode === second.mixedCode) {
    return { code: first.mixedCode, quality: lower.quality, rule: 'bothMixed' };
  }
  if (first.code === second.code) return { code: first.code, quality: higher.quality, rule: null };
  if (first.code === 'N') return { code: second.code, quality: second.quality, rule: 'uncalled' };
  if (second.code === 'N') return { code: first.code, quality: first.quality, rule: 'uncalled' };
  if (higher.quality - lower.quality >= qualityGap) {
    return { code: higher.code, quality: higher.quality, rule: 'quality' };
  }
  return { code: mergeCodes(first.code, second.code), quality: lower.quality, rule: 'code' };
}

function resolveGapColumn(
  { code, quality }: ColumnCall,
  gapQuality: number,
  qualityGap: number,
): ResolvedColumn {
  return gapQuality - quality >= qualityGap
    ? { code: GAP, quality: gapQuality, rule: 'dropped' }
    : { code, quality, rule: 'kept' };
}
