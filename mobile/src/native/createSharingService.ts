import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { SharingService } from '../services/SharingService';

export function createSharingService(): SharingService {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
    async shareFile({ uri, name }) {
      // Android has no MIME type for .edl or .fcpxml, and lists no target without one.
      const type = 'application/octet-stream';
      await Share.open({ url: uri, subject: name, type, failOnCancel: false });
    },
    copyText: (text) => Clipboard.setString(text),
    readClipboard: () => Clipboard.getString(),
  };
}
