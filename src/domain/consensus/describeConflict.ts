import { GAP } from '../sequence/iupac';
import { formatInteger } from '../text/formatNumbers';
import { ROLE_LABELS, type Conflict, type Consensus, type ReadRole } from './consensus';

/** Returns the rule that decided `conflict`, in the user's words. */
export function describeConflict({ rule, f, r, fq, rq }: Conflict): string {
  switch (rule) {
    case 'bothMixed':
      return 'Both reads show two peaks';
    case 'uncalled':
      return `${getRoleLabel(f === 'N')} read has no call`;
    case 'quality':
      return `${getRoleLabel(fq > rq)} read wins on quality`;
    case 'code':
      return 'Quality does not settle it';
    case 'kept':
      return `${getRoleLabel(r === GAP)} read’s extra base kept`;
    case 'dropped':
      return `${getRoleLabel(r === GAP)} read’s extra base dropped`;
  }
}

function getRoleLabel(isForward: boolean): string {
  return ROLE_LABELS[isForward ? 'forward' : 'reverse'];
}

/** Returns "231", or "after 231" for a dropped base, which has no position of its own. */
export function formatConflictPosition({ pos, result }: Conflict): string {
  return result === GAP ? `after ${formatInteger(pos)}` : formatInteger(pos);
}

export function formatCode(code: string): string {
  return code === GAP ? 'no base' : code;
}

/** Returns one read's side of `conflict`. `qualityText` is null when the read has no qualities. */
export function getConflictCall(consensus: Consensus, conflict: Conflict, role: ReadRole) {
  const [code, quality] =
    role === 'forward' ? [conflict.f, conflict.fq] : [conflict.r, conflict.rq];
  return { code, qualityText: consensus.readHasQualities[role] ? `Q${quality}` : null };
}
