// A double of @dr.pogodin/react-native-fs, after ReactNativeFsModule.kt and ReactNativeFs.mm.
import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import { createNativeError, phone } from './phone';

/** Like the library, strips the file:// scheme and does not percent-decode. */
function normalizePath(path) {
  return posix.normalize(path.replace(/^file:\/\//, ''));
}

function requireFile(path) {
  const bytes = phone.bytesByPath.get(normalizePath(path));
  if (!bytes) throw createNativeError('ENOENT', `ENOENT: no such file, open '${path}'`);
  return Buffer.from(bytes);
}

function createDiskFullError(isCopy) {
  if (!phone.isIos) return createNativeError('RNFS', 'write failed: ENOSPC (No space left)');
  return isCopy
    ? createNativeError('NSCocoaErrorDomain:640', 'The volume is out of space.')
    : createNativeError('ENOENT', 'ENOENT: no such file or directory');
}

function checkDestination(path, { allowsOverwrite }) {
  if (!phone.directoryPaths.has(posix.dirname(normalizePath(path)))) {
    throw createNativeError('ENOENT', `ENOENT: no such directory, open '${path}'`);
  }
  if (!allowsOverwrite && phone.bytesByPath.has(normalizePath(path))) {
    throw createNativeError('NSCocoaErrorDomain:516', 'An item with the same name exists.');
  }
}

function storeFile(path, bytes, { isCopy = false } = {}) {
  checkDestination(path, { allowsOverwrite: !(isCopy && phone.isIos) });
  if (phone.isDiskFull) throw createDiskFullError(isCopy);
  phone.bytesByPath.set(normalizePath(path), Uint8Array.from(bytes));
}

async function exists(path) {
  const normalizedPath = normalizePath(path);
  return phone.bytesByPath.has(normalizedPath) || phone.directoryPaths.has(normalizedPath);
}

export const fileSystemDouble = {
  get CachesDirectoryPath() {
    return phone.directories.caches;
  },
  get DocumentDirectoryPath() {
    return phone.directories.documents;
  },
  get LibraryDirectoryPath() {
    return phone.directories.library;
  },
  get TemporaryDirectoryPath() {
    return phone.directories.temporary + (phone.isIos ? '/' : '');
  },

  exists,
  getFSInfo: async () => ({ freeSpace: phone.reportedFreeBytes }),
  stat: async path => ({ size: requireFile(path).length }),
  hash: async (path, algorithm) => createHash(algorithm).update(requireFile(path)).digest('hex'),
  readFile: async (path, encoding) => requireFile(path).toString(encoding),
  writeFile: async (path, content, encoding) => storeFile(path, Buffer.from(content, encoding)),

  async read(path, length, position, encoding) {
    const bytes = requireFile(path);
    if (!phone.isIos && length > 0 && position >= bytes.length) {
      throw createNativeError('RNFS', 'Base64.encodeToString was given length -1');
    }
    const end = phone.isIos && length === 0 ? bytes.length : position + length;
    return bytes.subarray(position, end).toString(encoding);
  },

  async appendFile(path, content, encoding) {
    const previousBytes = (await exists(path)) ? requireFile(path) : Buffer.alloc(0);
    storeFile(path, Buffer.concat([previousBytes, Buffer.from(content, encoding)]));
  },

  async copyFile(source, destination) {
    const bytes = phone.bytesByContentUri.get(source) ?? requireFile(source);
    storeFile(destination, bytes, { isCopy: true });
  },

  async moveFile(source, destination) {
    const bytes = requireFile(source);
    checkDestination(destination, { allowsOverwrite: !phone.isIos });
    phone.bytesByPath.delete(normalizePath(source));
    phone.bytesByPath.set(normalizePath(destination), Uint8Array.from(bytes));
  },

  async mkdir(path, options = {}) {
    for (let ancestor = path; !phone.directoryPaths.has(ancestor);) {
      if (ancestor === posix.dirname(ancestor)) throw new Error(`"${path}" is outside the sandbox`);
      if (phone.isDiskFull) throw createNativeError('RNFS', 'Directory could not be created');
      phone.directoryPaths.add(ancestor);
      ancestor = posix.dirname(ancestor);
    }
    if (phone.isIos && options.NSURLIsExcludedFromBackupKey) phone.backupExcludedPaths.add(path);
  },

  async readDir(directory) {
    if (!(await exists(directory))) throw createNativeError('RNFS', 'Folder does not exist');
    const paths = [...phone.bytesByPath.keys()].filter(path => posix.dirname(path) === directory);
    return paths.map(path => ({ path }));
  },

  async unlink(path) {
    if (!(await exists(path))) throw createNativeError('ENOENT', 'File does not exist');
    for (const entries of [phone.bytesByPath, phone.directoryPaths]) {
      for (const entryPath of entries.keys()) {
        if (`${entryPath}/`.startsWith(`${normalizePath(path)}/`)) entries.delete(entryPath);
      }
    }
  },
};
