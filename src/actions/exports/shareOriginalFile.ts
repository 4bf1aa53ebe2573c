import type { ShareOutcome } from '../../device/services';
import { removeExtension } from '../../domain/batches/fileNames';
import { UserError } from '../../domain/userError';
import type { AppThunk } from '../../state/store';
import { isOriginalIntact } from '../storage/isOriginalIntact';
import { readStorage } from '../storage/readStorage';
import { requireTrace } from '../storage/requireTrace';
import { shareExport } from './shareExport';

/** Shares the imported bytes. The extension follows the format, whatever the file was named. */
export function shareOriginalFile(traceId: string): AppThunk<ShareOutcome> {
  return async (dispatch, _getState, { files }) => {
    const trace = await dispatch(readStorage(stores => requireTrace(stores, traceId)));
    if (!(await isOriginalIntact(files, trace))) {
      throw new UserError(
        'The original file is missing or damaged',
        'The other formats do not need it.',
      );
    }
    const original = { area: 'data', path: trace.sourceFile } as const;
    return dispatch(
      shareExport({
        baseName: removeExtension(trace.fileName),
        extension: trace.format === 'abif' ? 'ab1' : 'scf',
        content: { kind: 'file', writeTo: destination => files.copyFile(original, destination) },
        logTargetId: trace.id,
        logDetail: `${trace.name}: original file`,
      }),
    );
  };
}
