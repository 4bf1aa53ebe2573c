import { GAP } from '../sequence/iupac';
import { formatReadPosition, type ReadPosition } from '../trace/readPosition';
import type { Edit } from './edit';

export function getEditLabel({ originalBase, newBase }: Edit): string {
  if (originalBase === GAP) return 'Inserted';
  if (newBase === GAP) return 'Deleted';
  return newBase === originalBase ? 'Confirmed' : 'Changed';
}

/** Returns the log text of an edit. Both codes are in the file's orientation; GAP is no base. */
export function describeBaseChange(
  position: ReadPosition,
  oldBase: string,
  newBase: string,
): string {
  const subject = `base ${formatReadPosition(position)}`;
  if (newBase === GAP) return `${subject} (${oldBase}) deleted`;
  if (newBase === oldBase) return `${subject} confirmed as ${newBase}`;
  if (oldBase !== GAP) return `${subject} changed from ${oldBase} to ${newBase}`;
  return `${subject} (${newBase}) ${position.insertionOffset > 0 ? 'inserted' : 'restored'}`;
}

/** Returns the log text for removing `edit`. */
export function describeRevert(edit: Edit): string {
  const subject = `base ${formatReadPosition(edit)}`;
  return edit.originalBase === GAP
    ? `inserted ${subject} (${edit.newBase}) removed`
    : `${subject} reverted to ${edit.originalBase}`;
}
