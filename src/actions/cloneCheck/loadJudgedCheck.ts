import { judgeClone } from '../../domain/cloneCheck/judgeClone';
import type { JudgedCheck } from '../../domain/cloneCheck/judgedCheck';
import { UserError } from '../../domain/userError';
import type { Stores } from '../../storage/repository';

/** Returns null when the check has been deleted. */
export async function loadJudgedCheck(
  stores: Stores,
  checkId: string,
): Promise<JudgedCheck | null> {
  const record = await stores.cloneChecks.get(checkId);
  const reference = record?.referenceId ? await stores.references.get(record.referenceId) : null;
  if (!record || !reference) return null;
  return {
    record,
    reference,
    judgement: judgeClone(record.body, reference, record.summary.featureIndex),
  };
}

export async function requireJudgedCheck(stores: Stores, checkId: string): Promise<JudgedCheck> {
  const check = await loadJudgedCheck(stores, checkId);
  if (!check) throw new UserError('This check has been deleted');
  return check;
}
