export type TextFile = { name: string; mimeType: string; text: string };

export type PickedFile = {
  name: string;
  /** Null when the document provider does not report a size. */
  byteCount: number | null;
  readText(): Promise<string>;
};

/** Moves files through the system's own dialogs. Cancelling a dialog never rejects. */
export type FileExchange = {
  /** Resolves to null when cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to false when cancelled. */
  saveFile(file: TextFile): Promise<boolean>;
  /** Has no result, because Android reports many completed shares as cancelled. */
  shareFile(file: TextFile): Promise<void>;
  /** Erases the app's own copies of the files that were saved or shared. */
  eraseCachedFiles(): Promise<void>;
};
