import type { Orientation } from '../sequence/read';
import { normalizeName } from '../text/recordName';

export interface SequenceHeader {
  /** Any text. */
  name: string;
  description?: string;
}

/**
 * Returns a FASTA or FASTQ header line without its leading marker. Parsers end the identifier at
 * the first space, so spaces in `name` become underscores.
 */
export function formatSequenceHeader({ name, description = '' }: SequenceHeader): string {
  const identifier = normalizeName(name).replace(/ /g, '_');
  return `${identifier} ${normalizeName(description)}`.trimEnd();
}

/** Joins `remarks` and adds what a recipient could not tell from the bases and qualities. */
export function buildHeaderDescription(
  remarks: readonly string[],
  { orientation, hasQualities }: { orientation: Orientation; hasQualities: boolean },
): string {
  return [
    ...remarks,
    ...(orientation === 'rev' ? ['reverse complement'] : []),
    ...(hasQualities ? [] : ['no quality values']),
  ].join(', ');
}
