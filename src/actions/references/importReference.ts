import { decodeReference } from '../../domain/reference/decodeReference';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { storeReference } from './storeReference';

export interface ImportedReference {
  id: string;
  name: string;
  /** True when an equal reference was saved already, so that nothing was added. */
  isDuplicate: boolean;
}

/** Saves each record of a file as a reference of its own: all of them, or none on an error. */
export function importReference(
  fileName: string,
  bytes: Uint8Array,
): AppThunk<ImportedReference[]> {
  return async (dispatch, _getState, { createId }) => {
    const references = decodeReference(bytes, fileName);
    return dispatch(
      commitChange(async stores => {
        const imported: ImportedReference[] = [];
        for (const reference of references) {
          const existing = await stores.references.findEqual(reference);
          const id = await storeReference(stores, { reference, shouldSave: true }, createId);
          imported.push({ id, name: reference.name, isDuplicate: existing?.isSaved ?? false });
        }
        return imported;
      }),
    );
  };
}
