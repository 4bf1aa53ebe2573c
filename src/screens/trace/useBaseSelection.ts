import { useState } from 'react';
import { getVisibleSpan } from '../../domain/chromatogram/camera';
import { findLetter, findNearestLetter } from '../../domain/chromatogram/layoutQueries';
import { getSelectionSpan, type Selection } from '../../domain/chromatogram/selection';
import type { IndexRange } from '../../domain/sequence/indexRange';
import {
  compareReadPositions,
  pickReadPosition,
  type ReadPosition,
} from '../../domain/trace/readPosition';
import type { TraceView } from './useTraceView';

export type BaseSelection = ReturnType<typeof useBaseSelection>;

function areSelectionsEqual(first: Selection, second: Selection): boolean {
  return (
    compareReadPositions(first.anchor, second.anchor) === 0 &&
    compareReadPositions(first.head, second.head) === 0
  );
}

/** The highlighted base or stretch, and the touches on the chromatogram that change it. */
export function useBaseSelection(
  { layout, viewport }: TraceView,
  initialFocus: ReadPosition | undefined,
  openEditSheet: () => void,
) {
  const [range, setRange] = useState<Selection | null>(
    initialFocus ? { anchor: initialFocus, head: initialFocus } : null,
  );
  /** While it is set, a tap chooses this end of a stretch instead of editing. */
  const [pendingEnd, setPendingEnd] = useState<keyof Selection | null>(null);
  /** The first base of a stretch stays selected while the user looks for its last. */
  const pendingAnchor = pendingEnd === 'head' ? range?.anchor : undefined;

  const findPositionAt = (x: number) => pickReadPosition(findNearestLetter(layout, x));

  function selectStretch(anchor: ReadPosition, head: ReadPosition) {
    const next = { anchor, head };
    setRange(previous => (previous && areSelectionsEqual(previous, next) ? previous : next));
  }

  function showCalls(callRange: IndexRange) {
    const anchor = { baseIndex: callRange.start, insertionOffset: 0 };
    const head = { baseIndex: callRange.end - 1, insertionOffset: 0 };
    selectStretch(pendingAnchor ?? anchor, head);
    const { startX, endX } = getSelectionSpan(layout, { anchor, head });
    const visible = getVisibleSpan(viewport.getCamera(), viewport.bounds.widthPx);
    // A stretch wider than the screen is shown from its start.
    viewport.scrollTo(startX + Math.min(endX - startX, visible.endX - visible.startX - 1) / 2);
  }

  function showBase(position: ReadPosition) {
    selectStretch(pendingAnchor ?? position, position);
    viewport.scrollTo(findLetter(layout, position).x);
  }

  function activateBase(position: ReadPosition) {
    selectStretch(pendingAnchor ?? position, position);
    setPendingEnd(pendingEnd === 'anchor' ? 'head' : null);
    if (pendingEnd === null) openEditSheet();
  }

  return {
    range,
    pendingEnd,
    showBase,
    showCalls,
    activateBase,
    activateBaseAt: (x: number) => activateBase(findPositionAt(x)),
    selectBetween(anchorX: number, headX: number) {
      selectStretch(findPositionAt(anchorX), findPositionAt(headX));
      setPendingEnd(null);
    },
    startStretch() {
      setRange(null);
      setPendingEnd('anchor');
    },
    clear() {
      setRange(null);
      setPendingEnd(null);
    },
  };
}
