/** The share sheet and the clipboard. Dismissing the sheet resolves normally. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: { uri: string; name: string }): Promise<void>;
  copyText(text: string): void;
  readClipboard(): Promise<string>;
}
