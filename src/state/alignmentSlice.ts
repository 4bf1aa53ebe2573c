import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlignmentRecord } from '../domain/results/alignmentRecord';
import { storageChanged } from './storageSlice';

/** Holds the result of the last run, so that its screen opens without waiting for storage. */
interface AlignmentState {
  latestRecord: AlignmentRecord | null;
}

const initialState: AlignmentState = { latestRecord: null };

export const alignmentSlice = createSlice({
  name: 'alignment',
  initialState,
  reducers: {
    alignmentSaved: (_state, action: PayloadAction<AlignmentRecord>): AlignmentState => ({
      latestRecord: action.payload,
    }),
  },
  // Any later change may have put the record out of date, renamed its read or deleted it.
  extraReducers: builder => builder.addCase(storageChanged, () => initialState),
  selectors: {
    selectLatestAlignment: ({ latestRecord }, alignmentId: string) =>
      latestRecord?.id === alignmentId ? latestRecord : undefined,
  },
});

export const { alignmentSaved } = alignmentSlice.actions;
export const { selectLatestAlignment } = alignmentSlice.selectors;
