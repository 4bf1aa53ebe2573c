import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker } from '../services';
import { claimIosInboxFile, wrapAndroidDocument } from './externalFiles';
import { parseFileUrl } from './paths';

/** IN_PROGRESS rejects the second call of a double tap, while the first call's picker is open. */
const NO_SELECTION_CODES: readonly string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

async function pickDocuments(allowMultiSelection: boolean) {
  try {
    // Trace files have no type that every provider knows, so a filter would disable valid files.
    return await pick({ mode: 'import', type: types.allFiles, allowMultiSelection });
  } catch (error) {
    if (isErrorWithCode(error) && NO_SELECTION_CODES.includes(error.code)) return [];
    throw error;
  }
}

export const nativeFilePicker: FilePicker = {
  async pickFiles({ allowMultiple }) {
    const documents = await pickDocuments(allowMultiple);
    if (Platform.OS === 'android') return documents.map(wrapAndroidDocument);
    return Promise.all(
      documents.map(({ uri, size }) => claimIosInboxFile(parseFileUrl(uri), size)),
    );
  },
};
