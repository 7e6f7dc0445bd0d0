import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from '../Sharing';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies a picked file into this cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

async function moveToPickerDirectory(file: File) {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  await file.move(directory, { overwrite: true });
}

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
    // The iOS picker always makes a temporary copy, which `copyToCacheDirectory` would leave
    // where `clearCachedFiles` cannot find it. That copy is moved to the cache instead.
    const isTemporaryCopy = Platform.OS === 'ios';
    const { assets } = await getDocumentAsync({
      // Mail and chat apps often save JSON under another MIME type, which a filter would hide.
      type: '*/*',
      copyToCacheDirectory: !isTemporaryCopy,
    });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    if (isTemporaryCopy) await moveToPickerDirectory(file);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async clearCachedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
