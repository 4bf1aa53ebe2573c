import { createSelector } from '@reduxjs/toolkit';
import { findMixedPeaks } from '../domain/mixedPeaks/findMixedPeaks';
import { listReviewItems } from '../domain/proofreading/listReviewItems';
import {
  selectMeasuredTrace,
  selectOpenTrace,
  selectRedoChange,
  selectUndoChange,
} from './openTraceSlice';
import { selectSettings } from './settingsSlice';
import type { RootState } from './store';

/** The mixed peaks of the whole trace, in the file's orientation. */
export const selectFlags = createSelector(
  [selectMeasuredTrace, (state: RootState) => selectSettings(state).mixedPeakShare],
  (measured, share) => (measured ? findMixedPeaks(measured, share) : []),
);

export const selectReviewItems = createSelector([selectOpenTrace, selectFlags], (trace, flags) =>
  trace ? listReviewItems(trace, flags) : [],
);

export function selectCanUndo(state: RootState, traceId: string): boolean {
  return selectUndoChange(state, traceId) !== undefined;
}

export function selectCanRedo(state: RootState, traceId: string): boolean {
  return selectRedoChange(state, traceId) !== undefined;
}
