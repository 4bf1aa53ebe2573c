import type { SavedResult } from './savedResult';

export type CloneCheckSummary = Record<string, unknown>;
export type CloneCheckBody = Record<string, unknown>;
export type CloneCheckRecord = SavedResult<CloneCheckSummary, CloneCheckBody>;
