import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { mergeReports, type ImportReport } from '../domain/batches/importReport';

export interface ImportProgress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Imports are numbered from 1 in the order of their requests, and run in that order. */
interface ImportState {
  requestedCount: number;
  finishedCount: number;
  /** Every import up to this number is cancelled. */
  lastCancelledNumber: number;
  progress: ImportProgress | null;
  /** Combines the imports that overlapped in time. It stays until dismissed or superseded. */
  report: ImportReport | null;
}

const initialState: ImportState = {
  requestedCount: 0,
  finishedCount: 0,
  lastCancelledNumber: 0,
  progress: null,
  report: null,
};

function isImporting(state: ImportState): boolean {
  return state.finishedCount < state.requestedCount;
}

export const importSlice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    importRequested(state) {
      if (!isImporting(state)) state.report = null;
      state.requestedCount += 1;
    },
    importProgressed(state, action: PayloadAction<ImportProgress>) {
      state.progress = action.payload;
    },
    importsCancelled(state) {
      state.lastCancelledNumber = state.requestedCount;
    },
    importFinished(state, { payload: report }: PayloadAction<ImportReport>) {
      state.finishedCount += 1;
      state.progress = null;
      state.report = state.report ? mergeReports(state.report, report) : report;
    },
    importReportDismissed(state) {
      state.report = null;
    },
  },
  selectors: {
    selectIsImporting: isImporting,
    selectLatestImportNumber: state => state.requestedCount,
    selectIsImportCancelled: (state, importNumber: number) =>
      importNumber <= state.lastCancelledNumber,
    selectImportProgress: state => state.progress,
    selectImportReport: state => (isImporting(state) ? null : state.report),
  },
});

export const {
  importRequested,
  importProgressed,
  importsCancelled,
  importFinished,
  importReportDismissed,
} = importSlice.actions;
export const {
  selectIsImporting,
  selectLatestImportNumber,
  selectIsImportCancelled,
  selectImportProgress,
  selectImportReport,
} = importSlice.selectors;
