import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';

export function readStorage<Result>(query: (stores: Stores) => Promise<Result>): AppThunk<Result> {
  return (_dispatch, _getState, { repository }) => repository.read(query);
}
