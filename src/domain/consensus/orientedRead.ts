import { complementCode, GAP, isTwoBaseCode, reverseComplement } from '../sequence/iupac';
import type { Read } from '../sequence/read';
import { hasQualityValues } from '../trace/measureTrace';
import type { TraceRead } from '../trace/traceRead';
import type { ReadRole } from './consensus';
import type { ColumnCall } from './resolveColumn';

/** A plain read, or a TraceRead, whose flags and edits then count. In the file's orientation. */
export type ConsensusRead = Read & Partial<TraceRead>;

/** A read in the direction of the consensus. Every `index` is an index in `bases`. */
export interface OrientedRead extends Read {
  hasQualities: boolean;
  isFlagged(index: number): boolean;
  getEffectiveQuality(index: number): number;
  getCall(index: number): ColumnCall;
  /** Returns the gap between `index - 1` and `index`, which has their lower quality. */
  getGapCall(index: number): ColumnCall;
}

/** Origins are mapped on request, since only the few conflict columns need them. */
export function createOrientedRead(read: ConsensusRead, role: ReadRole): OrientedRead {
  const { origins } = read;
  const isReverse = role === 'reverse';
  const bases = isReverse ? reverseComplement(read.bases) : read.bases;
  const quals = isReverse ? read.quals.slice().reverse() : read.quals;
  const getSourceIndex = (index: number) => (isReverse ? bases.length - 1 - index : index);

  function getMixedCode(index: number): string | null {
    if (isTwoBaseCode(bases[index])) return bases[index];
    const origin = origins?.[getSourceIndex(index)];
    if (!origin?.flag || origin.isEdited || !isTwoBaseCode(origin.flag.iupac)) return null;
    return isReverse ? complementCode(origin.flag.iupac) : origin.flag.iupac;
  }

  return {
    bases,
    quals,
    hasQualities: read.hasQualities ?? hasQualityValues(quals),
    isFlagged: index => origins !== undefined && origins[getSourceIndex(index)].flag !== null,
    getEffectiveQuality: index => (read.effectiveQuals ?? read.quals)[getSourceIndex(index)],
    getCall: index => ({
      code: bases[index],
      quality: quals[index],
      mixedCode: getMixedCode(index),
    }),
    getGapCall: index => ({
      code: GAP,
      quality: Math.min(quals[index - 1], quals[index]),
      mixedCode: null,
    }),
  };
}
