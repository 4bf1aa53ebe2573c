import type { CloneCheck } from '../../domain/cloneCheck/cloneCheck';
import { CLONE_VERDICT_LABELS } from '../../domain/cloneCheck/text/describeVerdict';
import type { CloneCheckSummary } from '../../domain/results/cloneCheckRecord';
import type { ResultDraft } from '../../domain/results/savedResult';
import { formatCount } from '../../domain/text/formatNumbers';
import type { Stores } from '../../storage/repository';

/** Writes a check and logs its verdict. Call it inside a transaction. */
export async function storeCheck(
  stores: Stores,
  check: ResultDraft<CloneCheckSummary, CloneCheck>,
): Promise<void> {
  const { id, name, sources, summary } = check;
  await stores.cloneChecks.put(check);
  await stores.log.append({
    action: 'check',
    targetId: id,
    detail: `${name}: ${formatCount(sources.length, 'read')} against ${summary.scopeName}. ${CLONE_VERDICT_LABELS[summary.verdict]}`,
  });
}
