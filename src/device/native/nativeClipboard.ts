import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../services';

export const nativeClipboard: ClipboardService = {
  async readText() {
    const text = await Clipboard.getString();
    // On Android the library stringifies the null text of a copied image or file.
    return text === 'null' ? '' : text;
  },
  writeText: async text => Clipboard.setString(text),
};
