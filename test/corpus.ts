import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** Resolves `relativePath` in the directory that DYELINE_CORPUS names. Throws without a corpus. */
export function getCorpusPath(relativePath: string): string {
  const corpusDirectory = process.env.DYELINE_CORPUS;
  if (!corpusDirectory || !existsSync(resolve(corpusDirectory, 'manifest.json'))) {
    throw new Error(
      `DYELINE_CORPUS must name a directory that contains manifest.json; got ${corpusDirectory}`,
    );
  }
  return resolve(corpusDirectory, relativePath);
}

export function readCorpusBytes(relativePath: string): Uint8Array {
  return new Uint8Array(readFileSync(getCorpusPath(relativePath)));
}

export function readCorpusText(relativePath: string): string {
  return readFileSync(getCorpusPath(relativePath), 'utf8');
}

export function readCorpusJson(relativePath: string) {
  return JSON.parse(readCorpusText(relativePath));
}

/** Reads a single-record FASTA file without the app's own parser. */
export function readCorpusSequence(relativePath: string): string {
  return readCorpusText(relativePath)
    .replace(/^>.*|\s/gm, '')
    .toUpperCase();
}
