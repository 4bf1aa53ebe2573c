import { listAlignmentColumns } from '../alignment/alignmentColumns';
import { areCodesCompatible, isBase } from '../sequence/iupac';
import { formatCount, formatInteger } from '../text/formatNumbers';
import { formatReadIndex, type AlignmentView } from './alignmentViews';

const TEXT_COLUMN_COUNT = 60;
const MATCH_MARK = '|';

export interface BlockRow {
  bases: string;
  /** The positions of the row's first and last base, or '' when it holds only gaps. */
  firstLabel: string;
  lastLabel: string;
}

/** One line's worth of alignment columns. */
export interface AlignmentBlock {
  reference: BlockRow;
  read: BlockRow;
  /** For each column: MATCH_MARK, ":" for a compatible ambiguity code, or a space. */
  marks: string;
  /** Stands for the blocks before this one that lay wholly inside a deletion. Null without any. */
  omissionNote: string | null;
}

export function listAlignmentBlocks(view: AlignmentView, columnCount: number): AlignmentBlock[] {
  const { referenceRow, readRow } = view.alignment;
  const allColumns = listAlignmentColumns(view.alignment);
  const blocks: AlignmentBlock[] = [];
  let omittedCount = 0;
  for (let start = 0; start < allColumns.length; start += columnCount) {
    const end = start + columnCount;
    const columns = allColumns.slice(start, end);
    if (columns.every(column => column.readIndex === null)) {
      omittedCount += columns.length;
      continue;
    }
    const reference = buildRow(
      referenceRow.slice(start, end),
      columns.map(column => column.referenceIndex),
      index => formatInteger(index + 1),
    );
    const read = buildRow(
      readRow.slice(start, end),
      columns.map(column => column.readIndex),
      index => formatReadIndex(view, index),
    );
    const marks = [...read.bases].map((base, index) => getMark(base, reference.bases[index]));
    const omissionNote =
      omittedCount > 0 ? `${formatCount(omittedCount, 'deleted base')} not shown` : null;
    blocks.push({ reference, read, marks: marks.join(''), omissionNote });
    omittedCount = 0;
  }
  return blocks;
}

function buildRow(
  bases: string,
  indexes: readonly (number | null)[],
  formatIndex: (index: number) => string,
): BlockRow {
  const baseIndexes = indexes.filter(index => index !== null);
  if (baseIndexes.length === 0) return { bases, firstLabel: '', lastLabel: '' };
  return {
    bases,
    firstLabel: formatIndex(baseIndexes[0]),
    lastLabel: formatIndex(baseIndexes[baseIndexes.length - 1]),
  };
}

function getMark(readBase: string, referenceBase: string): string {
  if (readBase === referenceBase && isBase(readBase)) return MATCH_MARK;
  return areCodesCompatible(readBase, referenceBase) ? ':' : ' ';
}

/** Returns the alignment in the layout of BLAST, with a blank line between blocks. */
export function formatAlignmentText(view: AlignmentView): string {
  const formatLine = (name: string, { bases, firstLabel, lastLabel }: BlockRow) =>
    `${name.padEnd(4)} ${firstLabel.padStart(9)}  ${bases}  ${lastLabel}`.trimEnd();
  return listAlignmentBlocks(view, TEXT_COLUMN_COUNT)
    .map(({ reference, read, marks, omissionNote }) =>
      [
        ...(omissionNote ? [`(${omissionNote})`, ''] : []),
        formatLine('Ref', reference),
        formatLine('', { bases: marks, firstLabel: '', lastLabel: '' }),
        formatLine('Read', read),
      ].join('\n'),
    )
    .join('\n\n');
}
