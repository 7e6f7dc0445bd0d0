import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../Sharing';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies each picked file into this cache directory on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async pickFile() {
    // Mail and chat apps often save JSON under another MIME type, which a filter would hide.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async clearCachedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
