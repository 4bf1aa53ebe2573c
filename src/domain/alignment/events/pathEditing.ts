import type { AlignmentPath, PathRun } from '../alignmentPath';

/** Returns `path` with `count` more pairs at its end, or fewer when `count` is negative. */
export function extendEnd(path: AlignmentPath, count: number): AlignmentPath {
  return {
    ...path,
    readEnd: path.readEnd + count,
    referenceEnd: path.referenceEnd + count,
    runs: resizeRun(path.runs, path.runs.length - 1, count),
  };
}

/** Returns `path` with `count` more pairs at its start, or fewer when `count` is negative. */
export function extendStart(path: AlignmentPath, count: number): AlignmentPath {
  return {
    ...path,
    readStart: path.readStart - count,
    referenceStart: path.referenceStart - count,
    runs: resizeRun(path.runs, 0, count),
  };
}

function resizeRun(runs: readonly PathRun[], runIndex: number, count: number): PathRun[] {
  return runs.map((run, index) =>
    index === runIndex ? { ...run, length: run.length + count } : run,
  );
}

/** A run with the number of bases of each sequence before it. */
interface LocatedRun extends PathRun {
  readStart: number;
  referenceStart: number;
}

export function locateRuns(path: AlignmentPath): LocatedRun[] {
  let { readStart, referenceStart } = path;
  return path.runs.map(({ operation, length }) => {
    const run = { operation, length, readStart, referenceStart };
    if (operation !== 'del') readStart += length;
    if (operation !== 'ins') referenceStart += length;
    return run;
  });
}

/** Keeps `path` from its first to its last pair in the given reference range, if it has any. */
export function cropPath(path: AlignmentPath, start: number, end: number): AlignmentPath | null {
  const runs = locateRuns(path);
  const pairRuns = runs.filter(
    ({ operation, referenceStart, length }) =>
      operation === 'pair' &&
      Math.max(start, referenceStart) < Math.min(end, referenceStart + length),
  );
  if (pairRuns.length === 0) return null;

  const first = pairRuns[0];
  const last = pairRuns[pairRuns.length - 1];
  const wholeRuns = {
    readStart: first.readStart,
    readEnd: last.readStart + last.length,
    referenceStart: first.referenceStart,
    referenceEnd: last.referenceStart + last.length,
    runs: path.runs.slice(runs.indexOf(first), runs.indexOf(last) + 1),
  };
  const croppedAtStart = extendStart(wholeRuns, Math.min(0, wholeRuns.referenceStart - start));
  return extendEnd(croppedAtStart, Math.min(0, end - wholeRuns.referenceEnd));
}
