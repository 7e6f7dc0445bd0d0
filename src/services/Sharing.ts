export type TextFile = {
  name: string;
  mimeType: 'text/plain' | 'text/csv' | 'application/json';
  content: string;
};

export type PickedFile = { name: string; byteCount: number; readBytes: () => Promise<Uint8Array> };

/** The system share sheet and file picker. Each method rejects if the platform call fails. */
export type Sharing = {
  shareText: (text: string) => Promise<void>;
  /** Resolves when the share sheet closes. Neither platform reports whether the file was sent. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the copies that `shareFile` and `pickFile` leave in the app's cache. */
  clearCachedFiles: () => Promise<void>;
};
