import type { FileLocation, FileSystem } from '../src/device/fileSystem';

export interface BlobStore {
  /** Rejects when `path` does not exist. */
  read(path: string): Promise<Blob>;
  write(path: string, content: Blob): Promise<void>;
  /** Deletes `path` and everything below it. */
  delete(path: string): Promise<void>;
}

export function createMemoryBlobStore(blobByPath = new Map<string, Blob>()): BlobStore {
  return {
    async read(path) {
      const blob = blobByPath.get(path);
      if (!blob) throw new Error(`ENOENT: no file at path "${path}"`);
      return blob;
    },
    async write(path, content) {
      blobByPath.set(path, content);
    },
    async delete(path) {
      for (const storedPath of blobByPath.keys()) {
        if (storedPath === path || storedPath.startsWith(`${path}/`)) blobByPath.delete(storedPath);
      }
    },
  };
}

export function createBlobFileSystem(stores: Record<FileLocation['area'], BlobStore>): FileSystem {
  const readBlob = ({ area, path }: FileLocation) => stores[area].read(path);
  const writeParts = ({ area, path }: FileLocation, parts: (Blob | Uint8Array | string)[]) =>
    stores[area].write(path, new Blob(parts as BlobPart[]));

  const files: FileSystem = {
    async readBytes(location, byteRange) {
      const blob = (await readBlob(location)).slice(byteRange?.start, byteRange?.end);
      return new Uint8Array(await blob.arrayBuffer());
    },
    writeBytes: (location, bytes) => writeParts(location, [bytes]),
    async appendBytes(location, bytes) {
      await writeParts(location, [await readBlob(location).catch(() => ''), bytes]);
    },
    writeText: (location, text) => writeParts(location, [text]),
    copyFile: async (source, destination) =>
      writeParts(destination, [await files.readBytes(source)]),
    getByteLength: async location => (await readBlob(location)).size,
    async hashFile(location) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await (await readBlob(location)).arrayBuffer(),
      );
      return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
    deletePath: ({ area, path }) => stores[area].delete(path),
  };
  return files;
}
