import { strFromU8 } from 'fflate';

/** Bytes 128 to 255 of code page 437, the format's default encoding. */
const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

const REPLACEMENT_CHARACTER = '\ufffd';

/**
 * Decodes valid UTF-8 as UTF-8 and anything else as code page 437. The header's UTF-8 flag is not
 * consulted, because macOS writes UTF-8 without setting it. Some Windows tools write backslashes.
 */
export function decodeEntryName(nameBytes: Uint8Array): string {
  const utf8Name = new TextDecoder().decode(nameBytes);
  const name = utf8Name.includes(REPLACEMENT_CHARACTER) ? decodeCp437(nameBytes) : utf8Name;
  return name.replace(/\\/g, '/');
}

function decodeCp437(bytes: Uint8Array): string {
  const latin1Text = strFromU8(bytes, true);
  return latin1Text.replace(
    /[\x80-\xff]/g,
    character => CP437_UPPER_HALF[character.charCodeAt(0) - 128],
  );
}
