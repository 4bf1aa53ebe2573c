import { randomUUID } from 'node:crypto';
import { createBlobFileSystem, createMemoryBlobStore } from '../dev/blobFileSystem';
import { startApp } from '../src/actions/startApp';
import { readStorage } from '../src/actions/storage/readStorage';
import type { ExternalFile, Services } from '../src/device/services';
import { ALL_ROWS } from '../src/storage/sql';
import { createMemorySqlDriver } from './memorySqlDriver';

export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

/** In-memory services, with the state that a test arranges and inspects. `template` is copied. */
export async function createTestDevice(template?) {
  const driver = await createMemorySqlDriver(template?.driver.exportBytes());
  const blobsByArea = {
    data: new Map<string, Blob>(template?.blobsByArea.data),
    cache: new Map<string, Blob>(template?.blobsByArea.cache),
  };
  const files = createBlobFileSystem({
    data: createMemoryBlobStore(blobsByArea.data),
    cache: createMemoryBlobStore(blobsByArea.cache),
  });
  const incomingListeners = new Set<(files: ExternalFile[]) => void>();

  function createExternalFile({ name, bytes }: TestFile): ExternalFile {
    return {
      name,
      byteLength: bytes.length,
      copyTo: destination => services.files.writeBytes(destination, bytes),
      release: async () => undefined,
    };
  }

  const services: Services = {
    openDatabase: async () => driver,
    createId: randomUUID,
    files,
    picker: { pickFiles: async () => device.filesToPick.splice(0).map(createExternalFile) },
    incomingFiles: {
      subscribe(listener) {
        incomingListeners.add(listener);
        return () => incomingListeners.delete(listener);
      },
    },
    share: {
      async shareFile(location, mimeType) {
        const bytes = await files.readBytes(location);
        if (device.shareOutcome === 'shared') {
          const name = location.path.split('/').at(-1);
          device.sharedFiles.push({ name, mimeType, bytes, text: Buffer.from(bytes).toString() });
        }
        return device.shareOutcome;
      },
    },
    pdf: { printToFile: (html, destination) => services.files.writeText(destination, html) },
    clipboard: {
      readText: async () => device.clipboardText,
      writeText: async text => void (device.clipboardText = text),
    },
  };

  const device = {
    services,
    driver,
    blobsByArea,
    /** What the next call of the picker returns. */
    filesToPick: [] as TestFile[],
    shareOutcome: 'shared' as 'shared' | 'cancelled',
    /** The `text` of a PDF is its HTML. */
    sharedFiles: [] as { name: string; mimeType: string; bytes: Uint8Array; text: string }[],
    clipboardText: '',
    createExternalFile,
    sendIncomingFiles(incoming: TestFile[]) {
      incomingListeners.forEach(listener => listener(incoming.map(createExternalFile)));
    },
  };
  return device;
}

/** Starts the app without its UI. Passing the same `device` again simulates a restart. */
export async function startTestApp(existingDevice?) {
  const device = existingDevice ?? (await createTestDevice());
  const store = await startApp(device.services);
  const readStores = query => store.dispatch(readStorage(query));
  const listLogEntries = () =>
    readStores(({ log }) => log.list({ order: 'oldestFirst' }, ALL_ROWS));
  return { device, store, dispatch: store.dispatch, readStores, listLogEntries };
}
