import type { IndexRange } from '../sequence/indexRange';
import type { Orientation } from '../sequence/read';

export const READ_ROLES = ['forward', 'reverse'] as const;
export type ReadRole = (typeof READ_ROLES)[number];

/** One value for each read of a pair. */
export type ByRole<Value> = Record<ReadRole, Value>;

/** The orientation in which each read enters the consensus. */
export const ORIENTATION_BY_ROLE: ByRole<Orientation> = { forward: 'fwd', reverse: 'rev' };

export const ROLE_LABELS: ByRole<string> = { forward: 'Forward', reverse: 'Reverse' };

export function mapRoles<Value>(getValue: (role: ReadRole) => Value): ByRole<Value> {
  return { forward: getValue('forward'), reverse: getValue('reverse') };
}

export type ConflictRule = 'bothMixed' | 'uncalled' | 'quality' | 'code' | 'kept' | 'dropped';

/** A column of the overlap where the reads disagree, or where both show the same two bases. */
export interface Conflict {
  /** 1-based consensus position. For a dropped base, the position of the base before it. */
  pos: number;
  /** The forward read's code, or GAP. */
  f: string;
  /** The reverse read's code, complemented, or GAP. */
  r: string;
  fq: number;
  rq: number;
  /** The consensus code, or GAP for a dropped base. */
  result: string;
  rule: ConflictRule;
  /** Index in `Consensus.rows`. */
  columnIndex: number;
}

export interface OverlapAgreement {
  /** Columns with the same unambiguous base, divided by all columns of the overlap. */
  identity: number;
  /** Columns whose codes share a base, divided by all columns of the overlap. */
  compatibleShare: number;
  /** Columns whose codes share no base although both have a high quality. */
  confidentMismatchCount: number;
}

/** Fills a row in the columns that only the other read covers. */
export const OVERHANG = ' ';

/** Runs in the forward read's direction. JSON-serialisable. */
export interface Consensus extends OverlapAgreement {
  status: 'merged';
  sequence: string;
  quals: readonly number[];
  /** True when either read has quality values. A read without them contributes zeros. */
  hasQualities: boolean;
  readHasQualities: ByRole<boolean>;
  /** The number of aligned columns. */
  overlap: number;
  /** The part of `sequence` that both reads cover. */
  overlapRange: IndexRange;
  conflicts: readonly Conflict[];
  /** Both reads in full, of equal length, with GAP and OVERHANG. */
  rows: ByRole<string>;
  /** True when the reads look like different samples and were merged on request. */
  isForced: boolean;
}

export type ConsensusRefusal =
  | { status: 'noUsableSequence'; role: ReadRole }
  | { status: 'sameTrace' | 'noOverlap' | 'sameStrand' }
  | ({ status: 'differentSamples' } & OverlapAgreement);
