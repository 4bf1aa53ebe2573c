import { summarizeCheck } from '../../domain/cloneCheck/judgedCheck';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { requireJudgedCheck } from './loadJudgedCheck';
import { storeCheck } from './storeCheck';

/** Sets what the check's verdict is for: a feature of its reference, or the whole for null. */
export function chooseCheckFeature(checkId: string, featureIndex: number | null): AppThunk {
  return commitChange(async stores => {
    const { record, reference } = await requireJudgedCheck(stores, checkId);
    if (record.summary.featureIndex === featureIndex) return;
    await storeCheck(stores, {
      ...record,
      summary: summarizeCheck(record.body, reference, featureIndex),
    });
  });
}
