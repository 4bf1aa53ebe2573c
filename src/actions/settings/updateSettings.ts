import type { Settings } from '../../domain/settings/settings';
import { settingsChanged } from '../../state/settingsSlice';
import type { AppThunk } from '../../state/store';

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    await repository.write(async ({ settings }) =>
      settings.put({ ...(await settings.get()), ...changes }),
    );
    dispatch(settingsChanged(changes));
  };
}
