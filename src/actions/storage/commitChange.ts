import { storageChanged } from '../../state/storageSlice';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';

/** Runs `change`, which also appends its log entry, in one transaction; then refreshes queries. */
export function commitChange<Result>(
  change: (stores: Stores) => Promise<Result>,
): AppThunk<Result> {
  return async (dispatch, _getState, { repository }) => {
    const result = await repository.write(change);
    dispatch(storageChanged());
    return result;
  };
}
