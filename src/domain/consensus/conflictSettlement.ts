import type { EditCommand } from '../edits/applyEditCommand';
import type { ConsensusBody } from '../results/consensusRecord';
import { expandCode, GAP, mergeCodes } from '../sequence/iupac';
import { mapRoles, ORIENTATION_BY_ROLE, type ByRole, type Conflict } from './consensus';
import { listColumnPositions } from './consensusPositions';

/** Returns the codes to offer for `conflict`: each base in question, their code, and GAP. */
export function listSettlementChoices({ f, r, result }: Conflict): string[] {
  const calledCodes = [f, r, result].filter(code => code !== GAP && code !== 'N');
  const bases = calledCodes.flatMap(expandCode);
  const ambiguousCode = bases.length > 0 ? bases.reduce<string>(mergeCodes, GAP) : 'N';
  const hasGap = f === GAP || r === GAP;
  const choices = new Set([...bases, ambiguousCode, ...(hasGap ? [GAP] : [])]);
  // Choosing the code that both reads already have would change nothing.
  if (f === result && r === result) choices.delete(result);
  return [...choices];
}

/** Returns the edit that gives each read `code` in the conflict's column, or null for no edit. */
export function planSettlement(
  body: ConsensusBody,
  conflict: Conflict,
  code: string,
): ByRole<EditCommand | null> {
  const columnPositions = listColumnPositions(body);
  // Reads that already call `code` need an edit all the same, or their flags would overrule it.
  const needsConfirmation = conflict.f === code && conflict.r === code && conflict.result !== code;

  return mapRoles<EditCommand | null>(role => {
    if (body.rows[role][conflict.columnIndex] === code && !needsConfirmation) return null;
    const input = { base: code, orientation: ORIENTATION_BY_ROLE[role] };
    const position = columnPositions[role][conflict.columnIndex];
    if (!position) {
      const earlierPositions = columnPositions[role]
        .slice(0, conflict.columnIndex)
        .filter(candidate => candidate !== null);
      return { kind: 'insert', position: earlierPositions[earlierPositions.length - 1], ...input };
    }
    if (code === GAP) return { kind: 'delete', position };
    // Unlike 'change', this leaves an edit even when `code` is the file's own call.
    return { kind: 'confirm', position, ...input };
  });
}
