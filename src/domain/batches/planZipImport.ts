import type { ZipEntry } from '../archives/zipFormat';
import { groupBy } from '../collections/groupBy';
import { buildDisplayName, hasTraceExtension, removeDirectory, removeExtension } from './fileNames';

const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\._[^/]*$|\.DS_Store$)/;
const COMPANION_FILE =
  /\.(pdf|seq|phd(\.\d+)?|qual|poly|fa|fas|fasta|fastq|fq|gb|gbk|txt|log|csv|tsv|xlsx?|docx?|html?|xml|json|png|jpe?g|gif|db|ini)$/i;
const SCF_FILE = /\.scf$/i;

export interface PlannedRead {
  entry: ZipEntry;
  /** The SCF copy of an ABIF `entry`. It is imported only when `entry` fails. */
  scfCopy: ZipEntry | null;
  /** The trace's name. */
  name: string;
}

export interface ZipImportPlan {
  /** Entries of an unknown type are included, because their content decides. */
  reads: PlannedRead[];
  /** Reports, sequence copies and system files, which are never inflated. */
  ignoredEntries: ZipEntry[];
}

export function planZipImport(entries: readonly ZipEntry[]): ZipImportPlan {
  const isIgnored = ({ name }: ZipEntry) => SYSTEM_FILE.test(name) || COMPANION_FILE.test(name);
  const candidates = entries.filter(entry => !isIgnored(entry));
  return {
    reads: groupBy(candidates, getStem).flatMap(planSameNamedEntries),
    ignoredEntries: entries.filter(isIgnored),
  };
}

/** Different reads with one name get their directory appended: "A01 (plate2)". */
function planSameNamedEntries(entries: ZipEntry[]): PlannedRead[] {
  const groups = entries.length === 2 ? [entries] : groupBy(entries, getFormatNeutralDirectory);
  const reads = groups.flatMap(matchScfCopy);
  const directories = removeCommonPrefix(reads.map(({ entry }) => getDirectorySegments(entry)));
  return reads.map((read, index) => {
    const directory = directories[index].join(' ');
    const suffix = directory === '' ? '' : ` (${directory})`;
    return { ...read, name: buildDisplayName(getStem(read.entry) + suffix) };
  });
}

function matchScfCopy(entries: ZipEntry[]): Omit<PlannedRead, 'name'>[] {
  const abifEntry = entries.find(({ name }) => hasTraceExtension(name) && !SCF_FILE.test(name));
  const scfCopy = (abifEntry && entries.find(({ name }) => SCF_FILE.test(name))) ?? null;
  return entries
    .filter(entry => entry !== scfCopy)
    .map(entry => ({ entry, scfCopy: entry === abifEntry ? scfCopy : null }));
}

function getStem(entry: ZipEntry): string {
  return removeExtension(removeDirectory(entry.name));
}

function getDirectorySegments(entry: ZipEntry): string[] {
  return entry.name.split('/').slice(0, -1);
}

/** Gives "plate1/ab1" and "plate1/scf" the same key. */
function getFormatNeutralDirectory(entry: ZipEntry): string {
  return getDirectorySegments(entry)
    .join('')
    .replace(/ab1|abif?|scf/gi, '');
}

function removeCommonPrefix(paths: string[][]): string[][] {
  const differingIndex = paths[0].findIndex((segment, index) =>
    paths.some(path => path[index] !== segment),
  );
  const commonLength = differingIndex === -1 ? paths[0].length : differingIndex;
  return paths.map(path => path.slice(commonLength));
}
