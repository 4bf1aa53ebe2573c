import type { Edit } from '../edits/edit';
import type { MixedPeak } from '../mixedPeaks/mixedPeak';
import { containsIndex, type IndexRange } from '../sequence/indexRange';
import { complementCode, GAP, reverseComplement } from '../sequence/iupac';
import type { Orientation, Read } from '../sequence/read';
import type { ReadPosition } from './readPosition';
import type { TraceRecord } from './traceRecord';

/** Links one base of a TraceRead to the file's calls. */
export interface BaseOrigin extends ReadPosition {
  isEdited: boolean;
  /** The mixed peak under this base, edited or not, in the read's orientation. */
  flag: MixedPeak | null;
}

/** A range of a trace with its edits applied. All arrays are parallel to `bases`. */
export interface TraceRead extends Read {
  hasQualities: boolean;
  /** See `MeasuredTrace.effectiveQuals`. */
  effectiveQuals: readonly number[];
  origins: readonly BaseOrigin[];
}

type EditedTrace = Pick<
  TraceRecord,
  'calls' | 'quals' | 'effectiveQuals' | 'hasQualities' | 'edits'
>;

/** Applies `trace.edits` to the calls in `range`. An insertion belongs to the call before it. */
export function buildTraceRead(
  trace: EditedTrace,
  range: IndexRange,
  flags: readonly MixedPeak[] = [],
): TraceRead {
  const flagByIndex = new Map(flags.map(flag => [flag.position, flag]));
  const { replacementByIndex, insertionsByIndex } = indexEdits(trace.edits);
  const bases: string[] = [];
  const origins: BaseOrigin[] = [];

  for (let baseIndex = range.start; baseIndex < range.end; baseIndex++) {
    const replacement = replacementByIndex.get(baseIndex);
    if (replacement !== GAP) {
      const flag = flagByIndex.get(baseIndex) ?? null;
      bases.push(replacement ?? trace.calls[baseIndex]);
      origins.push({ baseIndex, insertionOffset: 0, isEdited: replacement !== undefined, flag });
    }
    insertionsByIndex.get(baseIndex)?.forEach(({ newBase, insertionOffset }) => {
      bases.push(newBase);
      origins.push({ baseIndex, insertionOffset, isEdited: true, flag: null });
    });
  }

  const mapQualities = (callQuals: readonly number[]) =>
    origins.map((origin, index) => getEditedQuality(callQuals, origin, bases[index]));
  const quals = mapQualities(trace.quals);
  return {
    bases: bases.join(''),
    quals,
    hasQualities: trace.hasQualities,
    effectiveQuals: trace.hasQualities ? quals : mapQualities(trace.effectiveQuals),
    origins,
  };
}

/** Returns the edited read with its trimmed ends. */
export function buildWholeRead(trace: EditedTrace, flags: readonly MixedPeak[] = []): TraceRead {
  return buildTraceRead(trace, { start: 0, end: trace.calls.length }, flags);
}

/** Returns the indexes of the edited bases in the read that `buildTraceRead` gives for `range`. */
export function listEditedIndexes(edits: readonly Edit[], range: IndexRange): number[] {
  const readIndexes: number[] = [];
  let lengthChange = 0;
  for (const edit of edits.filter(({ baseIndex }) => containsIndex(range, baseIndex))) {
    if (edit.insertionOffset > 0) lengthChange++;
    if (edit.newBase === GAP) lengthChange--;
    else readIndexes.push(edit.baseIndex - range.start + lengthChange);
  }
  return readIndexes;
}

function indexEdits(edits: readonly Edit[]) {
  const replacementByIndex = new Map<number, string>();
  const insertionsByIndex = new Map<number, Edit[]>();
  for (const edit of edits) {
    if (edit.insertionOffset === 0) {
      replacementByIndex.set(edit.baseIndex, edit.newBase);
    } else {
      const previousInsertions = insertionsByIndex.get(edit.baseIndex) ?? [];
      insertionsByIndex.set(edit.baseIndex, [...previousInsertions, edit]);
    }
  }
  return { replacementByIndex, insertionsByIndex };
}

/** An edit to N has quality 0, an insertion its neighbours' minimum, any other base its call's. */
function getEditedQuality(callQuals: readonly number[], origin: BaseOrigin, base: string): number {
  if (origin.isEdited && base === 'N') return 0;
  const callQuality = callQuals[origin.baseIndex];
  if (origin.insertionOffset === 0) return callQuality;
  return Math.min(callQuality, callQuals[origin.baseIndex + 1] ?? callQuality);
}

/** Returns `read` for 'fwd' and its reverse complement for 'rev'. Positions keep their numbers. */
export function orientTraceRead(read: TraceRead, orientation: Orientation): TraceRead {
  if (orientation === 'fwd') return read;
  return {
    bases: reverseComplement(read.bases),
    quals: read.quals.slice().reverse(),
    hasQualities: read.hasQualities,
    effectiveQuals: read.effectiveQuals.slice().reverse(),
    origins: read.origins
      .map(origin => (origin.flag ? { ...origin, flag: complementFlag(origin.flag) } : origin))
      .reverse(),
  };
}

function complementFlag(flag: MixedPeak): MixedPeak {
  return {
    ...flag,
    primary: complementCode(flag.primary),
    secondary: complementCode(flag.secondary),
    iupac: complementCode(flag.iupac),
  };
}

/**
 * Identifies a trace's kept range and edits. A saved result stores the fingerprint of each read
 * that it used, and is out of date while the trace's current fingerprint differs.
 */
export function getReadFingerprint(trace: Pick<TraceRecord, 'keptRange' | 'edits'>): string {
  const editKeys = trace.edits.map(
    edit => `${edit.baseIndex}+${edit.insertionOffset}${edit.newBase}`,
  );
  return [trace.keptRange.start, trace.keptRange.end, ...editKeys].join(' ');
}
