import type { BlobStore } from './blobFileSystem';

async function getFileHandle(path: string, options?: FileSystemGetFileOptions) {
  const directory = await navigator.storage.getDirectory();
  return directory.getFileHandle(encodeURIComponent(path), options);
}

/** Keeps files across reloads in the origin-private file system. It has no directories. */
export const opfsBlobStore: BlobStore = {
  read: async path => (await getFileHandle(path)).getFile(),

  async write(path, content) {
    const handle = await getFileHandle(path, { create: true });
    const stream = await handle.createWritable();
    await stream.write(content);
    await stream.close();
  },

  async delete(path) {
    const directory = await navigator.storage.getDirectory();
    await directory.removeEntry(encodeURIComponent(path)).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
};
