import type { SharingService } from '../../mobile/src/services/SharingService';

export type SharedItem =
  { kind: 'text'; text: string } | { kind: 'file'; uri: string; name: string };

export interface FakeSharing extends SharingService {
  getSharedItems(): readonly SharedItem[];
  getClipboardText(): string;
}

export function createFakeSharing(): FakeSharing {
  const sharedItems: SharedItem[] = [];
  let clipboardText = '';
  return {
    async shareText(text) {
      sharedItems.push({ kind: 'text', text });
    },
    async shareFile({ uri, name }) {
      sharedItems.push({ kind: 'file', uri, name });
    },
    copyText(text) {
      clipboardText = text;
    },
    readClipboard: async () => clipboardText,
    getSharedItems: () => sharedItems,
    getClipboardText: () => clipboardText,
  };
}
