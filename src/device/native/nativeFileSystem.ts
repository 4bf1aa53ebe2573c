import {
  appendFile,
  copyFile,
  exists,
  hash,
  read,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { IndexRange } from '../../domain/sequence/indexRange';
import type { FileLocation, FileSystem } from '../fileSystem';
import { decodeBase64, encodeBase64 } from './base64';
import { resolvePath } from './paths';
import { runFileWrite } from './runFileWrite';

async function getByteLength(location: FileLocation): Promise<number> {
  return (await stat(resolvePath(location))).size;
}

async function readBytes(location: FileLocation, byteRange?: IndexRange): Promise<Uint8Array> {
  const path = resolvePath(location);
  if (!byteRange) return decodeBase64(await readFile(path, 'base64'));

  // On Android `read` allocates the requested length and rejects at the end of the file. On iOS
  // a length of 0 reads the whole remainder.
  const byteLength = Math.min(byteRange.end, await getByteLength(location)) - byteRange.start;
  if (byteLength <= 0) return new Uint8Array(0);
  return decodeBase64(await read(path, byteLength, byteRange.start, 'base64'));
}

function writeBytes(location: FileLocation, bytes: Uint8Array): Promise<void> {
  return runFileWrite(location, path => writeFile(path, encodeBase64(bytes), 'base64'));
}

export const nativeFileSystem: FileSystem = {
  getByteLength,
  readBytes,
  writeBytes,
  // The library's own 'utf8' encoding runs in JavaScript. TextEncoder is native.
  writeText: (location, text) => writeBytes(location, new TextEncoder().encode(text)),
  appendBytes: (location, bytes) =>
    runFileWrite(location, path => appendFile(path, encodeBase64(bytes), 'base64')),
  copyFile: (source, destination) =>
    runFileWrite(destination, path => copyFile(resolvePath(source), path)),
  hashFile: location => hash(resolvePath(location), 'sha256'),
  async deletePath(location) {
    const path = resolvePath(location);
    if (await exists(path)) await unlink(path);
  },
};
