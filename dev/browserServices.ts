import type { FileLocation } from '../src/device/fileSystem';
import type { ExternalFile, Services } from '../src/device/services';
import { createBlobFileSystem, createMemoryBlobStore } from './blobFileSystem';
import { openBrowserDatabase } from './browserDatabase';
import { opfsBlobStore } from './opfsBlobStore';

const stores = { data: opfsBlobStore, cache: createMemoryBlobStore() };

function wrapFile(file: File): ExternalFile {
  return {
    name: file.name,
    byteLength: file.size,
    copyTo: ({ area, path }) => stores[area].write(path, file),
    release: async () => undefined,
  };
}

function openFileChooser(allowMultiple: boolean): Promise<ExternalFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: allowMultiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], wrapFile));
      input.remove();
    };
    input.click();
  });
}

/** Dropping files on the page stands in for opening them from another app. */
function subscribeToDrops(listener: (files: ExternalFile[]) => void): () => void {
  document.ondragover = event => event.preventDefault();
  document.ondrop = event => {
    event.preventDefault();
    const files = Array.from(event.dataTransfer?.files ?? [], wrapFile);
    if (files.length > 0) listener(files);
  };
  return () => (document.ondragover = document.ondrop = null);
}

async function downloadFile({ area, path }: FileLocation): Promise<void> {
  const blob = await stores[area].read(path);
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = blob.type === 'text/html' ? fileName.replace(/\.pdf$/, '.html') : fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserServices(): Services {
  return {
    openDatabase: openBrowserDatabase,
    createId: () => crypto.randomUUID(),
    files: createBlobFileSystem(stores),
    picker: { pickFiles: ({ allowMultiple }) => openFileChooser(allowMultiple) },
    incomingFiles: { subscribe: subscribeToDrops },
    share: { shareFile: location => downloadFile(location).then(() => 'shared') },
    // A page cannot render a PDF, so the download is the HTML that the phone would print.
    pdf: {
      printToFile: (html, { area, path }) =>
        stores[area].write(path, new Blob([html], { type: 'text/html' })),
    },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
  };
}
