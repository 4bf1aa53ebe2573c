import type { Reference } from '../../domain/reference/reference';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { storeReference } from './storeReference';

/** Adds `reference` to the saved references unless an equal one is there. Returns its id. */
export function saveReference(reference: Reference): AppThunk<string> {
  return (dispatch, _getState, { createId }) =>
    dispatch(
      commitChange(stores => storeReference(stores, { reference, shouldSave: true }, createId)),
    );
}
