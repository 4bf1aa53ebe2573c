import type { Edit } from '../edits/edit';
import { complementCode, GAP } from '../sequence/iupac';
import type { Orientation } from '../sequence/read';
import type { ReadPosition } from '../trace/readPosition';
import { buildWholeRead, type BaseOrigin } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import { spreadPositions } from './spreadPositions';

/** The least distance between two letters, in layout units. */
export const MINIMUM_LETTER_GAP = 0.6;

/** An interval on the layout's x axis, whose unit is the read's median peak spacing. */
export interface Span {
  startX: number;
  endX: number;
}

/** One base as drawn. A deleted base keeps its letter, so that it can be seen and restored. */
export interface Letter extends ReadPosition {
  /** The IUPAC code in the layout's orientation. */
  code: string;
  quality: number;
  edit: 'changed' | 'inserted' | 'deleted' | null;
  /** The centre: the base's peak, unless that is within MINIMUM_LETTER_GAP of a neighbour. */
  x: number;
}

/** The zoom-independent positions of a read. The reverse layout is the forward one with x negated. */
export interface ChromatogramLayout {
  orientation: Orientation;
  /** In order of increasing x. */
  letters: readonly Letter[];
  /** The sample at x has index `x * samplesPerUnit`, so this is negative for 'rev'. */
  samplesPerUnit: number;
  /** Covers every letter. */
  extent: Span;
}

type LayoutByOrientation = Partial<Record<Orientation, ChromatogramLayout>>;

const layoutsByTrace = new WeakMap<TraceRecord, LayoutByOrientation>();

/** The result is cached for each `trace` object, which is immutable. */
export function getChromatogramLayout(
  trace: TraceRecord,
  orientation: Orientation,
): ChromatogramLayout {
  const layouts = layoutsByTrace.get(trace) ?? {};
  layoutsByTrace.set(trace, layouts);
  layouts.fwd ??= buildForwardLayout(trace);
  if (orientation === 'fwd') return layouts.fwd;
  layouts.rev ??= reverseLayout(layouts.fwd);
  return layouts.rev;
}

function buildForwardLayout(trace: TraceRecord): ChromatogramLayout {
  const isDeletion = (edit: Edit) => edit.newBase === GAP;
  const deletedIndexes = new Set(trace.edits.filter(isDeletion).map(edit => edit.baseIndex));
  const { bases, quals, origins } = buildWholeRead({
    ...trace,
    edits: trace.edits.filter(edit => !isDeletion(edit)),
  });
  const samplesPerUnit = computeMedianSpacing(trace.peaks);
  const letterXs = spreadPositions(
    origins.map(origin => getPeakSample(trace.peaks, origin) / samplesPerUnit),
    MINIMUM_LETTER_GAP,
  );
  const letters = origins.map((origin, index) => ({
    baseIndex: origin.baseIndex,
    insertionOffset: origin.insertionOffset,
    code: bases[index],
    quality: quals[index],
    edit: getEditKind(origin, deletedIndexes),
    x: letterXs[index],
  }));
  const extent = { startX: letterXs[0] - 0.5, endX: letterXs[letterXs.length - 1] + 0.5 };
  return { orientation: 'fwd', letters, samplesPerUnit, extent };
}

function reverseLayout({
  letters,
  samplesPerUnit,
  extent,
}: ChromatogramLayout): ChromatogramLayout {
  return {
    orientation: 'rev',
    letters: letters
      .map(letter => ({
        baseIndex: letter.baseIndex,
        insertionOffset: letter.insertionOffset,
        code: complementCode(letter.code),
        quality: letter.quality,
        edit: letter.edit,
        x: -letter.x,
      }))
      .reverse(),
    samplesPerUnit: -samplesPerUnit,
    extent: { startX: -extent.endX, endX: -extent.startX },
  };
}

function getEditKind(origin: BaseOrigin, deletedIndexes: ReadonlySet<number>): Letter['edit'] {
  if (origin.insertionOffset > 0) return 'inserted';
  if (origin.isEdited) return 'changed';
  return deletedIndexes.has(origin.baseIndex) ? 'deleted' : null;
}

/** An inserted base has no peak of its own and takes the midpoint of its neighbours'. */
function getPeakSample(peaks: readonly number[], position: ReadPosition): number {
  const peak = peaks[position.baseIndex];
  return position.insertionOffset === 0
    ? peak
    : (peak + (peaks[position.baseIndex + 1] ?? peak)) / 2;
}

/** Ignores peaks that repeat or step back, and returns 1 when no others exist. */
function computeMedianSpacing(peaks: readonly number[]): number {
  const countBySpacing = new Map<number, number>();
  let spacingCount = 0;
  for (let index = 1; index < peaks.length; index++) {
    const spacing = peaks[index] - peaks[index - 1];
    if (spacing <= 0) continue;
    countBySpacing.set(spacing, (countBySpacing.get(spacing) ?? 0) + 1);
    spacingCount++;
  }
  let cumulativeCount = 0;
  for (const [spacing, count] of [...countBySpacing].sort(([first], [second]) => first - second)) {
    cumulativeCount += count;
    if (cumulativeCount * 2 >= spacingCount) return spacing;
  }
  return 1;
}
