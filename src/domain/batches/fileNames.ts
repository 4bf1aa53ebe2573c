import { MAXIMUM_NAME_LENGTH, normalizeName } from '../text/recordName';

/** Only known extensions count, because read names contain dots: "sample.27F.1042.A01". */
const KNOWN_EXTENSION = /\.(ab1|abif?|scf|ztr|fsa|zip)$/i;
const TRACE_EXTENSION = /\.(ab1|abif?|scf)$/i;

export function removeDirectory(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

export function removeExtension(fileName: string): string {
  return fileName.replace(KNOWN_EXTENSION, '');
}

export function hasTraceExtension(fileName: string): boolean {
  return TRACE_EXTENSION.test(fileName);
}

/** Returns the initial name of the trace or batch that is imported from `fileName`. */
export function buildDisplayName(fileName: string): string {
  const characters = [...normalizeName(removeExtension(fileName))];
  // Read names differ at the end, so an overlong name loses its start.
  return characters.slice(-MAXIMUM_NAME_LENGTH).join('') || 'Untitled';
}
