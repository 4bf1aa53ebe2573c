// Doubles of the smaller native libraries, each after its Android and iOS source.
import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { copyToIosInbox, getIosTemporaryInbox, provideAndroidDocument } from './otherApps';
import { createNativeError, phone } from './phone';

export const pickerDouble = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: error => 'code' in error,
  get types() {
    return { allFiles: phone.isIos ? 'public.item' : '*/*' };
  },
  pick: jest.fn(async ({ allowMultiSelection }) => {
    if (phone.isPickerOpen) throw createNativeError('ASYNC_OP_IN_PROGRESS', 'A picker is open');
    phone.isPickerOpen = true;
    await Promise.resolve();
    phone.isPickerOpen = false;

    const files = phone.filesToPick.splice(0).slice(0, allowMultiSelection ? undefined : 1);
    if (files.length === 0) throw createNativeError('OPERATION_CANCELED', 'The user cancelled');
    if (!phone.isIos) return files.map(provideAndroidDocument);
    return files.map(file => ({
      uri: copyToIosInbox(file, getIosTemporaryInbox()),
      name: file.name,
      size: file.bytes.length,
    }));
  }),
};

export const shareDouble = {
  async open({ url, type, failOnCancel = true }) {
    const path = fileURLToPath(url);
    if (!phone.bytesByPath.has(path)) throw new Error(`No file at url "${url}"`);
    if (!phone.isIos && !path.startsWith(`${phone.directories.caches}/`)) {
      throw new Error(`The FileProvider does not cover path "${path}"`);
    }
    if (phone.isShareCancelled) {
      if (failOnCancel) throw new Error('User did not share');
      return { success: false, dismissedAction: true };
    }
    const text = Buffer.from(phone.bytesByPath.get(path)).toString();
    phone.sharedFiles.push({ name: posix.basename(path), type, text });
    return { success: true };
  },
};

/** The content of the "PDF" is its HTML. */
export const printDouble = {
  printToFileAsync: jest.fn(async ({ html }) => {
    if (phone.isPdfRenderingBroken && phone.isIos) return undefined;
    if (phone.isPdfRenderingBroken || phone.isDiskFull) {
      throw createNativeError('ERR_PDF_WRITE', 'The PDF could not be written');
    }
    const path = `${phone.directories.caches}/Print/${randomUUID()}.pdf`;
    phone.bytesByPath.set(path, Buffer.from(html));
    return { uri: pathToFileURL(path).href, numberOfPages: 1 };
  }),
};

export const clipboardDouble = {
  getString: async () => phone.clipboardText ?? (phone.isIos ? '' : 'null'),
  setString: text => void (phone.clipboardText = text),
};

/** The app's own IncomingContentModule.kt. */
export const incomingContentDouble = {
  takePendingContent: async () => ({
    documents: phone.pendingContent.documents.splice(0),
    texts: phone.pendingContent.texts.splice(0),
  }),
};

export const expoDouble = { uuid: { v4: () => randomUUID() }, registerRootComponent: jest.fn() };
