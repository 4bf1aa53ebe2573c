import { execFileSync, spawnSync } from 'node:child_process';
import { join } from 'node:path';
import type { AlignmentCase } from './alignmentCases';

/** The default is the interpreter that Debian's python3-biopython and python3-parasail serve. */
const PYTHON = process.env.DYELINE_PYTHON ?? '/usr/bin/python3';

/** For both strands, with traceback. `parasailMs` is its fastest mode, or null without parasail. */
export interface PeerTimes {
  biopythonMs: number;
  parasailMs: number | null;
}

export function isBiopythonInstalled(): boolean {
  return spawnSync(PYTHON, ['-c', 'import Bio']).status === 0;
}

/** Returns the best local score of either strand for each case. */
export function scoreWithBiopython(cases: readonly AlignmentCase[]): number[] {
  return runPeers('score', cases);
}

export function timePeers(cases: readonly AlignmentCase[]): PeerTimes[] {
  return runPeers('time', cases);
}

function runPeers(command: string, cases: readonly AlignmentCase[]) {
  const output = execFileSync(PYTHON, [join(__dirname, 'peer_aligners.py'), command], {
    input: JSON.stringify(cases),
    encoding: 'utf8',
  });
  return JSON.parse(output);
}
