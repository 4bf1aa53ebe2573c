import type { SavedResult } from './savedResult';

export type AlignmentSummary = Record<string, unknown>;
export type AlignmentBody = Record<string, unknown>;
export type AlignmentRecord = SavedResult<AlignmentSummary, AlignmentBody>;
