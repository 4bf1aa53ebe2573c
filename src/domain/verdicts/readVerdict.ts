export const VERDICT_KINDS = ['good', 'short', 'mixed', 'weak', 'noSignal'] as const;
export type VerdictKind = (typeof VERDICT_KINDS)[number];

export interface ReadVerdict {
  kind: VerdictKind;
  /** One sentence for the user. */
  reason: string;
}

export const VERDICT_LABELS: Record<VerdictKind, string> = {
  good: 'Good',
  short: 'Short',
  mixed: 'Mixed',
  weak: 'Weak',
  noSignal: 'No signal',
};
