export type TextFile = {
  name: string;
  mimeType: 'text/plain' | 'text/csv' | 'application/json';
  content: string;
};

/** Opens the system share sheet. Each method rejects if the sheet cannot be opened. */
export type Sharing = {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: TextFile) => Promise<void>;
};
