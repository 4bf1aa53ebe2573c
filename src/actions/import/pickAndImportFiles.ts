import type { AppThunk } from '../../state/store';
import { importFiles } from './importFiles';

/** Opens the file picker and imports what the user picks. */
export function pickAndImportFiles(): AppThunk {
  return async (dispatch, _getState, { picker }) => {
    const files = await picker.pickFiles({ allowMultiple: true });
    if (files.length > 0) await dispatch(importFiles(files));
  };
}
