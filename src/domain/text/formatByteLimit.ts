import { formatInteger } from './formatNumbers';

export const BYTES_PER_MEGABYTE = 1024 ** 2;
export const BYTES_PER_GIGABYTE = 1024 ** 3;

/** Returns text such as "20 MB" or "2 GB". */
export function formatByteLimit(byteCount: number): string {
  return byteCount % BYTES_PER_GIGABYTE === 0
    ? `${byteCount / BYTES_PER_GIGABYTE} GB`
    : `${formatInteger(byteCount / BYTES_PER_MEGABYTE)} MB`;
}
