/** A read that a saved result was computed from, as it was at that time. */
export interface ResultSource {
  kind: 'trace' | 'consensus';
  id: string;
  name: string;
  /** `getReadFingerprint` of a trace, or the `fingerprint` of a saved consensus. */
  fingerprint: string;
}

export type SourceKey = Pick<ResultSource, 'kind' | 'id'>;

export interface ResolvedSource extends ResultSource {
  /** 'changed' when the source's fingerprint now differs, so that the result is out of date. */
  status: 'current' | 'changed' | 'deleted';
}

/** An alignment, consensus or clone check. `summary` and `body` must be JSON-serialisable. */
export interface ResultDraft<Summary, Body> {
  id: string;
  name: string;
  /** Unix time in milliseconds. */
  createdAt: number;
  /** The reference used, saved or not. Its row is retained for as long as a result needs it. */
  referenceId: string | null;
  /** Identifies the content of a result that is itself a source (a consensus); otherwise null. */
  fingerprint: string | null;
  sources: readonly ResultSource[];
  /** What a list row shows. */
  summary: Summary;
  body: Body;
}

/** A stored result. Each source has its current name, unless it was deleted. */
export interface SavedResult<Summary, Body> extends ResultDraft<Summary, Body> {
  sources: readonly ResolvedSource[];
}

export type ResultListItem<Summary> = Omit<SavedResult<Summary, never>, 'body'>;

export function isOutOfDate(result: { sources: readonly ResolvedSource[] }): boolean {
  return result.sources.some(source => source.status === 'changed');
}
