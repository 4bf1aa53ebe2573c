import type { CloneCheck } from '../cloneCheck/cloneCheck';
import type { CloneVerdict } from '../cloneCheck/judgeClone';
import type { SavedResult } from './savedResult';

export interface CloneCheckSummary {
  /** For the chosen feature, or for the whole reference when `featureIndex` is null. */
  verdict: CloneVerdict;
  featureIndex: number | null;
  /** Such as "GFP in pUC19". */
  scopeName: string;
}

/** `reads` is parallel to the record's `sources`. */
export type CloneCheckBody = CloneCheck;
export type CloneCheckRecord = SavedResult<CloneCheckSummary, CloneCheckBody>;
