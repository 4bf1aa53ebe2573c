import { strFromU8, strToU8 } from 'fflate';

// Hermes implements atob and btoa natively, which leaves only a Latin-1 conversion to interpret.
// That is several times faster than a Base64 codec written in JavaScript.

export function decodeBase64(base64: string): Uint8Array {
  return strToU8(atob(base64), true);
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}
