import { formatInteger } from '../text/formatNumbers';
import { checkPartCount, type RawFeature } from './buildFeatures';
import { parseLocation } from './parseLocation';
import { ReferenceFormatError } from './referenceErrors';

const KEY_LINE = /^([\w'*.-]+)\s+((?:[<>]?\d|(?:complement|join|order|bond)\s*\(|[\w.]+:).*)$/i;
const QUALIFIER_LINE = /^\/([\w-]+)\s*(?:=\s*(.*))?$/;
/** In order of preference. */
const NAME_QUALIFIERS = ['label', 'gene', 'product', 'standard_name', 'locus_tag', 'note'];

interface TableEntry {
  type: string;
  location: string;
  lineIndex: number;
  indentWidth: number;
  qualifiers: { key: string; value: string; indentWidth: number; quoteCount: number }[];
}

/** Parses the lines of a GenBank feature table, without relying on its nominal columns. */
export function parseFeatureTable(lines: readonly string[], firstLineIndex: number): RawFeature[] {
  const entries: TableEntry[] = [];
  lines.forEach((line, lineOffset) => {
    const content = line.trim();
    const indentWidth = line.search(/\S/);
    const entry: TableEntry | undefined = entries[entries.length - 1];
    const keyMatch = KEY_LINE.exec(content);
    if (keyMatch && !(entry && continuesQualifier(entry, indentWidth))) {
      const [, type, location] = keyMatch;
      const lineIndex = firstLineIndex + lineOffset;
      entries.push({ type, location, lineIndex, indentWidth, qualifiers: [] });
      checkPartCount(entries.length);
    } else if (entry && content !== '') {
      appendLine(entry, content, indentWidth);
    }
  });
  return entries.map(parseEntry);
}

/**
 * A wrapped note such as "bases 1..20" looks like a key line. The indent tells them apart or, in a
 * table that has lost its indentation, the note's open quote does.
 */
function continuesQualifier(entry: TableEntry, indentWidth: number): boolean {
  if (entry.qualifiers.length === 0) return false;
  const qualifier = entry.qualifiers[entry.qualifiers.length - 1];
  const hasLostIndentation = qualifier.indentWidth === entry.indentWidth || indentWidth === 0;
  if (hasLostIndentation) return qualifier.quoteCount % 2 === 1;
  return indentWidth > (qualifier.indentWidth + entry.indentWidth) / 2;
}

function appendLine(entry: TableEntry, content: string, indentWidth: number): void {
  const quoteCount = content.split('"').length - 1;
  if (content.startsWith('/')) {
    const [, key = '', value = ''] = QUALIFIER_LINE.exec(content) ?? [];
    entry.qualifiers.push({ key: key.toLowerCase(), value, indentWidth, quoteCount });
  } else if (entry.qualifiers.length > 0) {
    const qualifier = entry.qualifiers[entry.qualifiers.length - 1];
    qualifier.value += ` ${content}`;
    qualifier.quoteCount += quoteCount;
  } else {
    entry.location += content;
  }
}

function parseEntry(entry: TableEntry): RawFeature {
  const parts = parseLocation(entry.location);
  if (!parts) {
    throw new ReferenceFormatError(
      'damagedFeatures',
      `The location at line ${formatInteger(entry.lineIndex + 1)} is not valid GenBank.`,
    );
  }
  const qualifiers = new Map<string, string>();
  for (const { key, value } of entry.qualifiers) {
    const text = value.replace(/^"|"$/g, '').replace(/""/g, '"').trim();
    if (text !== '' && !qualifiers.has(key)) qualifiers.set(key, text);
  }
  const name = NAME_QUALIFIERS.map(key => qualifiers.get(key)).find(Boolean) ?? '';
  // Vector NTI writes the spaces in a label as backslashes.
  return { name: name.replace(/\\/g, ' '), type: entry.type, parts, qualifiers };
}
