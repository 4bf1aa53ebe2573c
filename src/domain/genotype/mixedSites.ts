import type { Alignment } from '../alignment/alignment';
import { listAlignmentColumns } from '../alignment/alignmentColumns';
import { containsIndex } from '../sequence/indexRange';
import { expandCode, getBaseMask, isBase, orientCode, type Base } from '../sequence/iupac';
import { RELIABLE_QUALITY, type Orientation } from '../sequence/read';
import type { ReadPosition } from '../trace/readPosition';
import type { TraceRead } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';

/** A second peak of this ratio is too small for a flag by default, yet the base is not clean. */
const MINIMUM_VISIBLE_RATIO = 0.2;

/** `read` is the trace's kept read with its flags, exactly as it was given to `alignRead`. */
export interface AlignedTrace {
  trace: TraceRecord;
  read: TraceRead;
  alignment: Alignment;
}

/** What one read shows at a site. */
interface SiteObservation {
  traceId: string;
  orientation: Orientation;
  position: ReadPosition;
  /** 'unclear': a poor call, a second peak below the flag's share, or a flag for other bases. */
  state: 'mixed' | 'clean' | 'unclear';
  /** The lower of the site's two peaks divided by the taller. */
  ratio: number;
}

/** JSON-serialisable. All bases are on the reference's strand. */
export interface MixedSite {
  referenceIndex: number;
  referenceBase: string;
  /** The taller peak first, in the first read that flags the site. */
  bases: readonly [Base, Base];
  /** The second peak's share of the taller, in that read. */
  ratio: number;
  /** 'clean' marks the site as likely noise. 'notRead' when no read of the other strand covers it. */
  otherStrand: SiteObservation['state'] | 'notRead';
  /** One for each covering read, in the order of the reads. */
  observations: SiteObservation[];
}

export const OTHER_STRAND_LABELS: Record<MixedSite['otherStrand'], string> = {
  mixed: 'Both strands',
  clean: 'Likely noise',
  unclear: 'Other strand unclear',
  notRead: 'Other strand not read',
};

/** A base of an aligned read that faces a reference base. */
interface AlignedBase extends AlignedTrace {
  readIndex: number;
}

/**
 * Lists the flagged sites of `reads` by reference index. Flags in a mixed stretch are left out,
 * since an indel explains them, and so are flags that the user has overruled with an edit.
 */
export function findMixedSites(reads: readonly AlignedTrace[]): MixedSite[] {
  const flaggedByIndex = new Map<number, AlignedBase & { referenceBase: string; code: string }>();
  const readIndexMaps = reads.map(aligned => {
    const { trace, read, alignment } = aligned;
    const readIndexByReferenceIndex = new Map<number, number>();
    listAlignmentColumns(alignment).forEach(({ referenceIndex, readIndex }, column) => {
      if (referenceIndex === null || readIndex === null) return;
      const { baseIndex, flag } = read.origins[readIndex];
      if (trace.mixedStretch && containsIndex(trace.mixedStretch, baseIndex)) return;
      readIndexByReferenceIndex.set(referenceIndex, readIndex);
      const code = flag && getFlaggedCode({ ...aligned, readIndex });
      if (!code || flaggedByIndex.has(referenceIndex)) return;
      const referenceBase = alignment.referenceRow[column];
      flaggedByIndex.set(referenceIndex, { ...aligned, readIndex, referenceBase, code });
    });
    return readIndexByReferenceIndex;
  });

  const sites = [...flaggedByIndex].map(([referenceIndex, flagged]): MixedSite => {
    const observations = reads.flatMap((aligned, index) => {
      const readIndex = readIndexMaps[index].get(referenceIndex);
      return readIndex === undefined ? [] : observeSite({ ...aligned, readIndex }, flagged.code);
    });
    const { bases, ratio } = measurePeakPair(flagged, flagged.code);
    const otherStrand = judgeOtherStrand(observations, flagged.alignment.orientation);
    const { referenceBase } = flagged;
    return { referenceIndex, referenceBase, bases, ratio, otherStrand, observations };
  });
  return sites.sort((first, second) => first.referenceIndex - second.referenceIndex);
}

/** Returns the two-base code of the base's flag, or null when no flag for two bases stands. */
function getFlaggedCode({ read, readIndex, alignment }: AlignedBase): string | null {
  const { flag, isEdited } = read.origins[readIndex];
  if (!flag || isBase(flag.iupac)) return null;
  if (isEdited && read.bases[readIndex] !== flag.iupac) return null;
  return orientCode(flag.iupac, alignment.orientation);
}

function measurePeakPair({ trace, read, readIndex, alignment }: AlignedBase, code: string) {
  const { baseIndex } = read.origins[readIndex];
  const getChannel = (base: Base) => orientCode(base, alignment.orientation);
  const getHeight = (base: Base) => trace.peakHeights[getChannel(base)][baseIndex];
  const [taller, lower] = expandCode(code).sort(
    (first, second) => getHeight(second) - getHeight(first),
  );
  return {
    bases: [taller, lower] as const,
    ratio: getHeight(lower) / (getHeight(taller) || 1),
    hasLowerApex: (trace.apexMasks[baseIndex] & getBaseMask(getChannel(lower))) !== 0,
  };
}

function observeSite(alignedBase: AlignedBase, code: string): SiteObservation {
  const { trace, read, readIndex, alignment } = alignedBase;
  const { baseIndex, insertionOffset, flag } = read.origins[readIndex];
  const { ratio, hasLowerApex } = measurePeakPair(alignedBase, code);
  const isClean =
    !flag &&
    read.effectiveQuals[readIndex] >= RELIABLE_QUALITY &&
    !(hasLowerApex && ratio >= MINIMUM_VISIBLE_RATIO);
  const unflaggedState = isClean ? 'clean' : 'unclear';
  return {
    traceId: trace.id,
    orientation: alignment.orientation,
    position: { baseIndex, insertionOffset },
    state: getFlaggedCode(alignedBase) === code ? 'mixed' : unflaggedState,
    ratio,
  };
}

function judgeOtherStrand(
  observations: readonly SiteObservation[],
  flaggedOrientation: Orientation,
): MixedSite['otherStrand'] {
  const states = observations
    .filter(observation => observation.orientation !== flaggedOrientation)
    .map(observation => observation.state);
  const statesByPrecedence = ['mixed', 'clean', 'unclear'] as const;
  return statesByPrecedence.find(state => states.includes(state)) ?? 'notRead';
}
