import { AccessibilityInfo } from 'react-native';
import { useToast } from '../../components/Toast';
import { getVisibleSpan } from '../../domain/chromatogram/camera';
import { describeLetter } from '../../domain/chromatogram/describeLetter';
import {
  findLetter,
  findLetterIndex,
  findLettersInSpan,
} from '../../domain/chromatogram/layoutQueries';
import type { StepDirection } from '../../domain/edits/editPositions';
import { findAdjacentReviewItem } from '../../domain/proofreading/listReviewItems';
import { wrapIndex } from '../../domain/sequence/circularRanges';
import { containsIndex } from '../../domain/sequence/indexRange';
import type { ReadPosition } from '../../domain/trace/readPosition';
import { useAppSelector } from '../../state/hooks';
import { selectReviewItems } from '../../state/openTraceSelectors';
import type { BaseSelection } from './useBaseSelection';
import type { TraceView } from './useTraceView';

/** Returns a function that shows the previous or next review item. */
export function useReviewStepping(
  view: TraceView,
  selection: BaseSelection,
): (direction: StepDirection) => void {
  const { trace, layout, viewport, orientation, flagCodes } = view;
  const reviewItems = useAppSelector(state => selectReviewItems(state, trace.id));
  const showToast = useToast();

  /** The selected base while it is in view; otherwise the base just outside the view. */
  function findOrigin(direction: StepDirection): ReadPosition {
    const visibleRange = findLettersInSpan(
      layout,
      getVisibleSpan(viewport.getCamera(), viewport.bounds.widthPx),
    );
    const head = selection.range?.head;
    if (head && containsIndex(visibleRange, findLetterIndex(layout, head))) return head;
    const outsideIndex = direction === 'next' ? visibleRange.start - 1 : visibleRange.end;
    // Stepping wraps around, so the last base serves as the one before the first.
    return layout.letters[wrapIndex(outsideIndex, layout.letters.length)];
  }

  return direction => {
    const item = findAdjacentReviewItem(reviewItems, findOrigin(direction), direction, orientation);
    if (!item) {
      showToast('Nothing to check in the kept bases');
      return;
    }
    selection.showBase(item.position);
    const letter = findLetter(layout, item.position);
    AccessibilityInfo.announceForAccessibility(describeLetter(letter, trace, flagCodes));
  };
}
