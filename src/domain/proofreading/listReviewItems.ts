import { isAscendingStep, type StepDirection } from '../edits/editPositions';
import type { MixedPeak } from '../mixedPeaks/mixedPeak';
import { containsIndex } from '../sequence/indexRange';
import { isBase } from '../sequence/iupac';
import { RELIABLE_QUALITY, type Orientation } from '../sequence/read';
import { compareReadPositions, pickReadPosition, type ReadPosition } from '../trace/readPosition';
import type { TraceRecord } from '../trace/traceRecord';

export const REVIEW_REASON_LABELS = {
  edit: 'Edited',
  mixedStretch: 'Mixed stretch',
  flag: 'Mixed peak',
  ambiguous: 'Ambiguous call',
  lowQuality: 'Low quality',
} as const;

export interface ReviewItem {
  position: ReadPosition;
  /** The first that applies, in the order of REVIEW_REASON_LABELS. */
  reason: keyof typeof REVIEW_REASON_LABELS;
}

type ReviewedTrace = Pick<
  TraceRecord,
  'calls' | 'quals' | 'hasQualities' | 'edits' | 'keptRange' | 'mixedStretch'
>;

/**
 * Lists the kept bases that deserve a look, in file order. A run of bases whose only fault is low
 * quality is one item, at its lowest quality, so that a poor stretch takes one step. The mixed
 * stretch is also one item, at its start.
 */
export function listReviewItems(trace: ReviewedTrace, flags: readonly MixedPeak[]): ReviewItem[] {
  const editItems = trace.edits
    .filter(edit => containsIndex(trace.keptRange, edit.baseIndex))
    .map((edit): ReviewItem => ({ position: pickReadPosition(edit), reason: 'edit' }));
  return [...editItems, ...listUneditedItems(trace, flags)].sort((first, second) =>
    compareReadPositions(first.position, second.position),
  );
}

function listUneditedItems(trace: ReviewedTrace, flags: readonly MixedPeak[]): ReviewItem[] {
  const { calls, quals, keptRange, mixedStretch } = trace;
  const flaggedIndexes = new Set(flags.map(flag => flag.position));
  const editedIndexes = new Set(
    trace.edits.filter(edit => edit.insertionOffset === 0).map(edit => edit.baseIndex),
  );

  function getReason(baseIndex: number): ReviewItem['reason'] | null {
    if (editedIndexes.has(baseIndex)) return null;
    if (mixedStretch && containsIndex(mixedStretch, baseIndex)) {
      return baseIndex === Math.max(mixedStretch.start, keptRange.start) ? 'mixedStretch' : null;
    }
    if (flaggedIndexes.has(baseIndex)) return 'flag';
    if (!isBase(calls[baseIndex])) return 'ambiguous';
    return trace.hasQualities && quals[baseIndex] < RELIABLE_QUALITY ? 'lowQuality' : null;
  }

  const items: ReviewItem[] = [];
  let previousReason: ReviewItem['reason'] | null = null;
  for (let baseIndex = keptRange.start; baseIndex < keptRange.end; baseIndex++) {
    const reason = getReason(baseIndex);
    if (reason === 'lowQuality' && previousReason === 'lowQuality') {
      const runPosition = items[items.length - 1].position;
      if (quals[baseIndex] < quals[runPosition.baseIndex]) runPosition.baseIndex = baseIndex;
    } else if (reason) {
      items.push({ position: { baseIndex, insertionOffset: 0 }, reason });
    }
    previousReason = reason;
  }
  return items;
}

/**
 * Returns the nearest item to the left or right of `position` on the screen, wrapping around at
 * either end. Returns null when `items` is empty.
 */
export function findAdjacentReviewItem(
  items: readonly ReviewItem[],
  position: ReadPosition,
  direction: StepDirection,
  orientation: Orientation,
): ReviewItem | null {
  const sign = isAscendingStep(direction, orientation) ? 1 : -1;
  const orderedItems = sign === 1 ? items : items.slice().reverse();
  const adjacent = orderedItems.find(
    item => sign * compareReadPositions(item.position, position) > 0,
  );
  return adjacent ?? orderedItems[0] ?? null;
}
