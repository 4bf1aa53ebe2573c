import type { AlignableReference } from '../alignment/prepareReference';
import { GAP, isBase, orientCode } from '../sequence/iupac';
import type { Task } from '../tasks/task';
import type { TraceRecord } from '../trace/traceRecord';
import type { AlleleSplit, Genotype, Homopolymer } from './genotype';
import { splitAllelesTask } from './splitAlleles';

/** Polymerases start to slip at about this many copies of one base. */
const MINIMUM_SLIPPAGE_RUN_LENGTH = 8;
const MAXIMUM_RUN_DISTANCE = 2;

/** Explains the trace's mixed stretch against `reference`. Returns null when it has none. */
export function* callGenotype(
  trace: TraceRecord,
  reference: AlignableReference,
  mixedPeakShare: number,
): Task<Genotype | null> {
  if (!trace.mixedStretch) return null;
  const mixedStart = trace.mixedStretch.start;
  const split = yield* splitAllelesTask(trace, reference, mixedPeakShare);
  const run = findRunBefore(trace.calls, mixedStart);
  const isSlippage = run && (!split || changesOnlyRunLength(split, run));
  return { mixedStart, split, slippage: isSlippage ? run : null };
}

function findRunBefore(calls: string, mixedStart: number): Homopolymer | null {
  for (let index = mixedStart; index >= mixedStart - 1 - MAXIMUM_RUN_DISTANCE; index--) {
    const base = calls[index];
    if (!isBase(base)) continue;
    let start = index;
    let end = index + 1;
    while (calls[start - 1] === base) start--;
    while (calls[end] === base) end++;
    if (end - start >= MINIMUM_SLIPPAGE_RUN_LENGTH) return { base, length: end - start };
  }
  return null;
}

/** False for an indel of other bases that merely lies beside the run. */
function changesOnlyRunLength({ alleles }: AlleleSplit, run: Homopolymer): boolean {
  return alleles.every(({ indels, alignment }) => {
    const base = orientCode(run.base, alignment.orientation);
    return indels.every(({ ref, read }) =>
      [...(ref + read)].every(code => code === base || code === GAP),
    );
  });
}
