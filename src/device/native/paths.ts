import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { FileLocation } from '../fileSystem';

const FILE_URL_PREFIX = 'file://';

/** Returns the directory of the database and the imported files. */
export function getDataDirectory(): string {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support/library`
    : `${DocumentDirectoryPath}/library`;
}

export function resolvePath({ area, path }: FileLocation): string {
  return `${area === 'data' ? getDataDirectory() : CachesDirectoryPath}/${path}`;
}

export function splitPath(path: string): { directory: string; fileName: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { directory: path.slice(0, separatorIndex), fileName: path.slice(separatorIndex + 1) };
}

export function formatFileUrl(path: string): string {
  return FILE_URL_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the path of a file:// URL. react-native-fs strips the scheme but does not decode. */
export function parseFileUrl(url: string): string {
  return decodeURIComponent(url.slice(FILE_URL_PREFIX.length));
}
