import { Platform, Share } from 'react-native';
import type { SharedFile, ShareSheet } from '../../src/services/platform';

function downloadFile({ name, mimeType, text }: SharedFile): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

/** A desktop browser has no share sheet, so a link opens in a new tab and a file is downloaded. */
const browserShareSheet: ShareSheet = {
  async shareLink({ url }) {
    window.open(url, '_blank', 'noopener');
  },
  async shareFile(file) {
    downloadFile(file);
  },
};

const textShareSheet: ShareSheet = {
  async shareLink({ url, title }) {
    await Share.share({ message: url, title });
  },
  async shareFile({ name, text }) {
    await Share.share({ message: text, title: name });
  },
};

export const previewShareSheet = Platform.OS === 'web' ? browserShareSheet : textShareSheet;
