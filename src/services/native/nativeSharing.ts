import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../Sharing';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, 'exports', name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
