import type { Sharing, TextFile } from '../../src/services/Sharing';

async function downloadFile({ name, mimeType, content }: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads what a phone would pass to its share sheet. */
export const browserSharing: Sharing = {
  shareText: (content) => downloadFile({ name: 'message.txt', mimeType: 'text/plain', content }),
  shareFile: downloadFile,
};
