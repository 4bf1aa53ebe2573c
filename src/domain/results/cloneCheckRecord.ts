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

/** `body.reads` is parallel to `sources`. */
export type CloneCheckRecord = SavedResult<CloneCheckSummary, CloneCheck>;
