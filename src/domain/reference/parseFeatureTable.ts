import { formatInteger } from '../text/formatNumbers';
import { checkPartCount, type RawFeature } from './buildFeatures';
import { parseLocation } from './parseLocation';
import { ReferenceFormatError } from './referenceErrors';

const KEY_LINE = /^([\w'*.-]+)\s+((?:[<>]?\d|(?:complement|join|order|bond)\s*\(|[\w.]+:).*)$/i;
const COMPLETE_KEY_LINE = /^[\w'*.-]+\s+(?:(?:complement|join|order)\()*<?\d+\.\.\S+$/;
const QUALIFIER_LINE = /^\/([\w-]+)\s*(?:=\s*(.*))?$/;
/** In order of preference. */
const NAME_QUALIFIERS = ['label', 'gene', 'product', 'standard_name', 'locus_tag', 'note'];

interface TableEntry {
  type: string;
  location: string;
  lineIndex: number;
  indentWidth: number;
  qualifiers: { key: string; value: string }[];
}

/** Parses the lines of a GenBank feature table, without relying on its nominal columns. */
export function parseFeatureTable(lines: readonly string[], firstLineIndex: number): RawFeature[] {
  const entries: TableEntry[] = [];
  lines.forEach((line, lineOffset) => {
    const content = line.trim();
    const indentWidth = line.search(/\S/);
    const entry: TableEntry | undefined = entries[entries.length - 1];
    const keyMatch = KEY_LINE.exec(content);
    if (keyMatch && (!entry || startsEntry(content, indentWidth, entry))) {
      const [, type, location] = keyMatch;
      const lineIndex = firstLineIndex + lineOffset;
      entries.push({ type, location, lineIndex, indentWidth, qualifiers: [] });
      checkPartCount(entries.length);
    } else if (entry && content !== '') {
      appendLine(entry, content);
    }
  });
  return entries.map(parseEntry);
}

/** A wrapped note such as "bases 1..20" looks like a key line, but is indented far deeper. */
function startsEntry(content: string, indentWidth: number, previousEntry: TableEntry): boolean {
  const maximumIndentDrift = 4;
  if (indentWidth === 0) return COMPLETE_KEY_LINE.test(content);
  return indentWidth <= previousEntry.indentWidth + maximumIndentDrift;
}

function appendLine(entry: TableEntry, content: string): void {
  const qualifierMatch = QUALIFIER_LINE.exec(content);
  if (content.startsWith('/')) {
    entry.qualifiers.push({ key: qualifierMatch?.[1] ?? '', value: qualifierMatch?.[2] ?? '' });
  } else if (entry.qualifiers.length > 0) {
    entry.qualifiers[entry.qualifiers.length - 1].value += ` ${content}`;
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
    if (text !== '' && !qualifiers.has(key.toLowerCase())) qualifiers.set(key.toLowerCase(), text);
  }
  const name = NAME_QUALIFIERS.map(key => qualifiers.get(key)).find(Boolean) ?? '';
  // Vector NTI writes the spaces in a label as backslashes.
  return { name: name.replace(/\\/g, ' '), type: entry.type, parts, qualifiers };
}
