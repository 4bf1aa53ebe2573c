import { OVERHANG, READ_ROLES, type ReadRole } from '../consensus/consensus';
import type { ConsensusBody, ConsensusRecord } from '../results/consensusRecord';
import { isOutOfDate } from '../results/savedResult';
import { GAP, orientCode, reverseComplement } from '../sequence/iupac';
import type { Orientation } from '../sequence/read';
import { listEditedIndexes } from '../trace/traceRead';
import type { FastqRecord } from './formatFastq';
import type { QualityRow } from './formatQualityCsv';
import { buildHeaderDescription } from './sequenceHeader';

/** Returns the consensus for `formatFasta` or `formatFastq`. */
export function buildConsensusExport(
  record: ConsensusRecord,
  orientation: Orientation,
): FastqRecord {
  const { sequence, quals, hasQualities } = record.body;
  const remarks = [`consensus of ${record.sources.map(source => source.name).join(' and ')}`];
  if (record.body.isForced) remarks.push('possibly different samples');
  if (isOutOfDate(record)) remarks.push('out of date');
  const isReversed = orientation === 'rev';
  return {
    name: record.name,
    description: buildHeaderDescription(remarks, { orientation, hasQualities }),
    bases: isReversed ? reverseComplement(sequence) : sequence,
    quals: isReversed ? quals.slice().reverse() : quals,
  };
}

/** A base is flagged at a conflict, and edited where either read was edited. */
export function listConsensusQualityRows(
  { body }: ConsensusRecord,
  orientation: Orientation,
): QualityRow[] {
  const conflictByColumn = new Map(
    body.conflicts.map(conflict => [conflict.columnIndex, conflict]),
  );
  const editedColumns = new Set(READ_ROLES.flatMap(role => listEditedColumns(body, role)));
  const rows: QualityRow[] = [];
  for (let columnIndex = 0; columnIndex < body.rows.forward.length; columnIndex++) {
    const conflict = conflictByColumn.get(columnIndex);
    if (conflict?.result === GAP) continue;
    const index = rows.length;
    rows.push({
      position: index + 1,
      base: orientCode(body.sequence[index], orientation),
      quality: body.quals[index],
      isTrimmed: false,
      isEdited: editedColumns.has(columnIndex),
      isFlagged: conflict !== undefined,
    });
  }
  return orientation === 'fwd' ? rows : rows.reverse();
}

/** Uses the edits stored with the consensus, because the trace may have changed since. */
function listEditedColumns(body: ConsensusBody, role: ReadRole): number[] {
  const { edits, keptRange } = body.provenance[role];
  const columnByReadIndex = [...body.rows[role]].flatMap((code, columnIndex) =>
    code === GAP || code === OVERHANG ? [] : [columnIndex],
  );
  if (role === 'reverse') columnByReadIndex.reverse();
  return listEditedIndexes(edits, keptRange).map(readIndex => columnByReadIndex[readIndex]);
}
