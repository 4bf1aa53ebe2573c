import { GAP } from '../sequence/iupac';
import { mapRoles, OVERHANG, type ByRole, type Conflict, type Consensus } from './consensus';
import type { AlignedRead, OverlapColumn } from './overlapColumns';
import { resolveColumn } from './resolveColumn';

type MergedReads = Pick<Consensus, 'sequence' | 'quals' | 'overlapRange' | 'conflicts' | 'rows'>;

/** Joins the left overhang, the resolved overlap and the right overhang. */
export function mergeAlignedReads(
  reads: ByRole<AlignedRead>,
  irregularColumns: readonly OverlapColumn[],
  qualityGap: number,
): MergedReads {
  const { forward, reverse } = reads;
  const leftRead = forward.range.start > 0 ? forward : reverse;
  const rightRead = forward.range.end < forward.bases.length ? forward : reverse;
  const overlapStart = leftRead.range.start;

  let sequence = leftRead.bases.slice(0, overlapStart);
  const quals = leftRead.quals.slice(0, overlapStart);
  const conflicts: Conflict[] = [];
  let nextIndexes = mapRoles(role => reads[role].range.start);

  function appendMatches(forwardEnd: number): void {
    const reverseOffset = nextIndexes.reverse - nextIndexes.forward;
    sequence += forward.bases.slice(nextIndexes.forward, forwardEnd);
    for (let index = nextIndexes.forward; index < forwardEnd; index++) {
      const forwardQuality = forward.quals[index];
      const reverseQuality = reverse.quals[index + reverseOffset];
      quals.push(forwardQuality > reverseQuality ? forwardQuality : reverseQuality);
    }
  }

  function appendColumn({ index, readIndexes, calls }: OverlapColumn): void {
    const { code, quality, rule } = resolveColumn(calls.forward, calls.reverse, qualityGap);
    if (code !== GAP) {
      sequence += code;
      quals.push(quality);
    }
    nextIndexes = mapRoles(role => readIndexes[role] + (calls[role].code === GAP ? 0 : 1));
    if (rule === null) return;
    conflicts.push({
      pos: sequence.length,
      f: calls.forward.code,
      r: calls.reverse.code,
      fq: calls.forward.quality,
      rq: calls.reverse.quality,
      result: code,
      rule,
      columnIndex: overlapStart + index,
    });
  }

  for (const column of irregularColumns) {
    appendMatches(column.readIndexes.forward);
    appendColumn(column);
  }
  appendMatches(forward.range.end);

  return {
    sequence: sequence + rightRead.bases.slice(rightRead.range.end),
    quals: quals.concat(rightRead.quals.slice(rightRead.range.end)),
    overlapRange: { start: overlapStart, end: sequence.length },
    conflicts,
    rows: buildRows(reads, overlapStart),
  };
}

function buildRows(reads: ByRole<AlignedRead>, overlapStart: number): ByRole<string> {
  const rows = mapRoles(role => {
    const { bases, range, row } = reads[role];
    const leftPart = bases.slice(0, range.start).padStart(overlapStart, OVERHANG);
    return leftPart + row + bases.slice(range.end);
  });
  const columnCount = Math.max(rows.forward.length, rows.reverse.length);
  return mapRoles(role => rows[role].padEnd(columnCount, OVERHANG));
}
