import { groupTracesBySample } from '../../domain/pairing/pairByName';
import { parseTraceName } from '../../domain/pairing/parseReadName';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import type { Stores } from '../../storage/repository';

/** Bounds the work in a large library. It covers one 384-well plate. */
const CANDIDATE_PAGE = { offset: 0, limit: 400 };

/** Returns the one trace that pairs with `trace` by name, preferring its own batch, or null. */
export async function suggestMate(
  stores: Stores,
  trace: TraceSummary,
): Promise<TraceSummary | null> {
  const batchMate = trace.batchId ? await findMateInBatch(stores, trace, trace.batchId) : null;
  return batchMate ?? findMateInBatch(stores, trace, undefined);
}

/** Searches the whole library when `batchId` is undefined. */
async function findMateInBatch(
  stores: Stores,
  trace: TraceSummary,
  batchId: string | undefined,
): Promise<TraceSummary | null> {
  const candidateById = new Map([[trace.id, trace]]);
  for (const searchText of listSearchTexts(trace)) {
    const matches = await stores.traceSummaries.list(
      { searchText, batchId },
      'date',
      CANDIDATE_PAGE,
    );
    matches.forEach(match => candidateById.set(match.id, match));
  }

  const groups = groupTracesBySample([...candidateById.values()]);
  const containsTrace = (reads: TraceSummary[]) => reads.some(read => read.id === trace.id);
  const mates = groups.flatMap(({ forward, reverse }) => {
    if (containsTrace(forward)) return reverse;
    return containsTrace(reverse) ? forward : [];
  });
  return mates.length === 1 ? mates[0] : null;
}

/** Mates differ in at most one sample token, so they share one of the two longest. */
function listSearchTexts(trace: TraceSummary): string[] {
  const tokens = parseTraceName(trace).sampleTokens.map(token => token.text);
  tokens.sort((first, second) => second.length - first.length);
  return tokens.length === 0 ? [''] : tokens.slice(0, 2);
}
