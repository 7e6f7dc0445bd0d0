import type { PickedFile, Sharing, TextFile } from '../../src/services/Sharing';

async function downloadFile({ name, mimeType, content }: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}

/** Downloads what a phone would pass to its share sheet. The browser caches no files. */
export const browserSharing: Sharing = {
  shareText: (content) => downloadFile({ name: 'message.txt', mimeType: 'text/plain', content }),
  shareFile: downloadFile,
  pickFile,
  clearCachedFiles: () => Promise.resolve(),
};
