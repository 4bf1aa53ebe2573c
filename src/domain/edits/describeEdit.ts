import { GAP } from '../sequence/iupac';
import { formatReadPosition, type ReadPosition } from '../trace/readPosition';
import type { Edit } from './edit';

export function getEditLabel(edit: Edit): 'Inserted' | 'Deleted' | 'Changed' {
  if (edit.originalBase === GAP) return 'Inserted';
  return edit.newBase === GAP ? 'Deleted' : 'Changed';
}

/** Returns the log text for one base. Both codes are in the file's orientation; GAP is no base. */
export function describeBaseChange(
  position: ReadPosition,
  oldBase: string,
  newBase: string,
): string {
  const subject = `base ${formatReadPosition(position)}`;
  if (newBase === GAP) return `${subject} (${oldBase}) deleted`;
  if (oldBase !== GAP) return `${subject} changed from ${oldBase} to ${newBase}`;
  return `${subject} (${newBase}) ${position.insertionOffset > 0 ? 'inserted' : 'restored'}`;
}
