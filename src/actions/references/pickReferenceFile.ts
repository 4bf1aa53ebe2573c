import { checkReferenceFileSize, decodeReference } from '../../domain/reference/decodeReference';
import type { Reference } from '../../domain/reference/reference';
import type { AppThunk } from '../../state/store';
import { createTemporaryLocation, deleteTemporaryFiles } from '../storage/temporaryFiles';

/** Opens the file picker and returns the file's records, unsaved, or null when the user cancels. */
export function pickReferenceFile(): AppThunk<Reference[] | null> {
  return async (_dispatch, _getState, services) => {
    const [file] = await services.picker.pickFiles({ allowMultiple: false });
    if (!file) return null;
    const location = createTemporaryLocation(services, 'reference');
    try {
      checkReferenceFileSize(file.byteLength ?? 0);
      await file.copyTo(location);
      checkReferenceFileSize(await services.files.getByteLength(location));
      return decodeReference(await services.files.readBytes(location), file.name);
    } finally {
      await file.release();
      await deleteTemporaryFiles(services, location);
    }
  };
}
