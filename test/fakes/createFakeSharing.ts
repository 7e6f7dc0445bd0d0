export function createFakeSharing() {
  return {
    shareText: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    pickFile: jest.fn().mockResolvedValue(null),
    clearCachedFiles: jest.fn().mockResolvedValue(undefined),
  };
}

/** Returns what `pickFile` resolves to for a UTF-8 file that holds `text`. */
export function createPickedFile(text, name = 'tallymark-2027-06-01.json') {
  const bytes = Uint8Array.from(Buffer.from(text));
  return { name, byteCount: bytes.length, readBytes: jest.fn().mockResolvedValue(bytes) };
}
