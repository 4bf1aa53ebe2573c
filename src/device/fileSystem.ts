import type { IndexRange } from '../domain/sequence/indexRange';

export interface FileLocation {
  /** 'data' is permanent and excluded from cloud backups. The system may clear 'cache'. */
  area: 'data' | 'cache';
  /** Relative to the area's directory, whose absolute path changes when iOS updates the app. */
  path: string;
}

/**
 * The app's private files. A call that creates a file also creates its parent directories, and
 * rejects with StorageFullError on a full disk.
 */
export interface FileSystem {
  /** Reads the whole file, or the part of `byteRange` that lies inside it. */
  readBytes(location: FileLocation, byteRange?: IndexRange): Promise<Uint8Array>;
  writeBytes(location: FileLocation, bytes: Uint8Array): Promise<void>;
  /** Creates the file when it does not exist. */
  appendBytes(location: FileLocation, bytes: Uint8Array): Promise<void>;
  /** Encodes `text` as UTF-8. */
  writeText(location: FileLocation, text: string): Promise<void>;
  /** `destination` must not exist. */
  copyFile(source: FileLocation, destination: FileLocation): Promise<void>;
  getByteLength(location: FileLocation): Promise<number>;
  /** Returns the SHA-256 digest in lower-case hexadecimal. */
  hashFile(location: FileLocation): Promise<string>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(location: FileLocation): Promise<void>;
}
