import { parse } from 'node:path';
import type { TraceRecord } from '../src/domain/trace/traceRecord';
import { readCorpusBytes, readCorpusJson } from './corpus';
import { decodeTestTrace } from './traceBuilders';

/** Returns `{ trace, channels, bytes }` for a path such as "traces/staden/000465_11cF.scf". */
export function loadCorpusTrace(relativePath: string, fields: Partial<TraceRecord> = {}) {
  const { name, base: fileName } = parse(relativePath);
  return decodeTestTrace(readCorpusBytes(relativePath), { name, fileName, ...fields });
}

/** Returns the path of every corpus trace that decodes. */
export function listReadableCorpusPaths(): string[] {
  return readCorpusJson('manifest.json')
    .filter((entry: { outcome: string }) => entry.outcome === 'read')
    .map((entry: { file: string }) => entry.file);
}
