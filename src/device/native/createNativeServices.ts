import { uuid } from 'expo';
import { Platform } from 'react-native';
import type { Services } from '../services';
import { createAndroidFileSource } from './incomingFiles/androidFileSource';
import { createIncomingFiles } from './incomingFiles/createIncomingFiles';
import { createIosFileSource } from './incomingFiles/iosFileSource';
import { nativeClipboard } from './nativeClipboard';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileSystem } from './nativeFileSystem';
import { nativePdfPrinter } from './nativePdfPrinter';
import { nativeShareService } from './nativeShareService';
import { openNativeDatabase } from './openNativeDatabase';

export function createNativeServices(): Services {
  const fileSource = Platform.OS === 'ios' ? createIosFileSource() : createAndroidFileSource();
  return {
    openDatabase: openNativeDatabase,
    createId: uuid.v4,
    files: nativeFileSystem,
    picker: nativeFilePicker,
    incomingFiles: createIncomingFiles(fileSource),
    share: nativeShareService,
    pdf: nativePdfPrinter,
    clipboard: nativeClipboard,
  };
}
