import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { nativeSharing } from './nativeSharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = '{"version":1}';
const ORIGINAL_URI = 'file:///drive/backup.json';
const TEMPORARY_URI = 'file:///tmp/Inbox/backup.json';

function writeFile(...uris) {
  const file = new File(...uris);
  file.create({ intermediates: true, overwrite: true });
  file.write(CONTENT);
  return file;
}

/** Makes the copies that the picker's native module makes on each platform. */
async function pickDocument({ copyToCacheDirectory }) {
  let file = writeFile(ORIGINAL_URI);
  if (Platform.OS === 'ios') file = writeFile(TEMPORARY_URI);
  if (copyToCacheDirectory) file = writeFile(Paths.cache, 'DocumentPicker', 'copy.json');
  return { assets: [{ name: 'backup.json', uri: file.uri }] };
}

beforeEach(() => {
  getDocumentAsync.mockImplementation(pickDocument);
});

test('reads a file that was picked before', async () => {
  await nativeSharing.pickFile();

  const file = await nativeSharing.pickFile();

  expect(Buffer.from(await file.readBytes()).toString()).toBe(CONTENT);
});

test('clears every copy of a picked file', async () => {
  await nativeSharing.pickFile();

  await nativeSharing.clearCachedFiles();

  expect(new File(TEMPORARY_URI).exists).toBe(false);
  expect(Paths.cache.list()).toEqual([]);
});

test("keeps the user's original of a picked file", async () => {
  await nativeSharing.pickFile();

  await nativeSharing.clearCachedFiles();

  expect(new File(ORIGINAL_URI).exists).toBe(true);
});

test('clears a shared file', async () => {
  await nativeSharing.shareFile({ name: 'results.txt', mimeType: 'text/plain', content: CONTENT });

  await nativeSharing.clearCachedFiles();

  expect(Paths.cache.list()).toEqual([]);
});
