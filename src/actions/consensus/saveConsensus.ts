import type { ConsensusDraft } from '../../domain/results/consensusRecord';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { storeConsensus } from './storeConsensus';

/** Saving the same draft again does nothing. */
export function saveConsensus(draft: ConsensusDraft): AppThunk {
  return commitChange(async stores => {
    if (!(await stores.consensuses.get(draft.id))) await storeConsensus(stores, draft, 'saved');
  });
}
