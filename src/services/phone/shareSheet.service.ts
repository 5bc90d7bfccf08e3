import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { ShareSheet } from '../platform';

export const systemShareSheet: ShareSheet = {
  async shareLink({ url, title }) {
    await Share.open({ url, title, subject: title, failOnCancel: false });
  },

  // Android limits an intent to about 1 MB, so the content travels as a file.
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
};
