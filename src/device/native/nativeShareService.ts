import Share from 'react-native-share';
import type { ShareService } from '../services';
import { formatFileUrl, resolvePath } from './paths';

/** On Android, 'shared' means that a target was chosen. patches/ makes the library report that. */
export const nativeShareService: ShareService = {
  async shareFile(location, mimeType) {
    const url = formatFileUrl(resolvePath(location));
    const { success } = await Share.open({ url, type: mimeType, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
};
