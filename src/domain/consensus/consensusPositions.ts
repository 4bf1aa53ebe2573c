import type { ConsensusBody } from '../results/consensusRecord';
import { containsIndex, getRangeLength } from '../sequence/indexRange';
import { GAP } from '../sequence/iupac';
import { compareReadPositions, pickReadPosition, type ReadPosition } from '../trace/readPosition';
import type { TraceRecord } from '../trace/traceRecord';
import { mapRoles, OVERHANG, type ByRole } from './consensus';

/** Null where the read has a gap or does not reach. */
export type ReadPositions = ByRole<readonly (ReadPosition | null)[]>;

/** Returns each read's position in every column of `body.rows`, as of the time of merging. */
export function listColumnPositions(body: ConsensusBody): ReadPositions {
  return mapRoles(role => {
    const positions = listKeptPositions(body.provenance[role]);
    if (role === 'reverse') positions.reverse();
    let readIndex = 0;
    return body.rows[role]
      .split('')
      .map(code => (code === GAP || code === OVERHANG ? null : positions[readIndex++]));
  });
}

/** Returns each read's position for every base of `body.sequence`. */
export function listBasePositions(body: ConsensusBody): ReadPositions {
  const droppedConflicts = body.conflicts.filter(conflict => conflict.result === GAP);
  const droppedColumns = new Set(droppedConflicts.map(conflict => conflict.columnIndex));
  const columnPositions = listColumnPositions(body);
  return mapRoles(role =>
    columnPositions[role].filter((_, columnIndex) => !droppedColumns.has(columnIndex)),
  );
}

/** Returns the columns within `radius` of `columnIndex`, padded so that it is the middle one. */
export function sliceColumnWindow(
  columnPositions: ReadPositions,
  columnIndex: number,
  radius: number,
): ReadPositions {
  return mapRoles(role =>
    Array.from(
      { length: 2 * radius + 1 },
      (_, offset) => columnPositions[role][columnIndex - radius + offset] ?? null,
    ),
  );
}

function listKeptPositions({ keptRange, edits }: Pick<TraceRecord, 'keptRange' | 'edits'>) {
  const deletedIndexes = new Set(
    edits.filter(edit => edit.newBase === GAP).map(edit => edit.baseIndex),
  );
  const calls = Array.from({ length: getRangeLength(keptRange) }, (_, offset) => ({
    baseIndex: keptRange.start + offset,
    insertionOffset: 0,
  })).filter(position => !deletedIndexes.has(position.baseIndex));
  const insertions = edits
    .filter(edit => edit.insertionOffset > 0 && containsIndex(keptRange, edit.baseIndex))
    .map(pickReadPosition);
  return insertions.length === 0 ? calls : [...calls, ...insertions].sort(compareReadPositions);
}
