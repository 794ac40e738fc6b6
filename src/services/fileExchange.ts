export type TextFile = { name: string; mimeType: string; text: string };

/** `eraseCachedFiles` recognizes the app's files by the prefix of `name`. */
type BinaryFile = { name: `divo-${string}`; mimeType: string; base64: string };

export type GeneratedFile = TextFile | BinaryFile;

export type PickedFile = {
  name: string;
  /** Null when the document provider does not report a size. */
  byteCount: number | null;
  readText(): Promise<string>;
  /** Absent for pasted text. */
  readBytes?(): Promise<Uint8Array>;
};

/** Moves files through the system's own dialogs. Cancelling a dialog never rejects. */
export type FileExchange = {
  /** Resolves to null when cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to false when cancelled. */
  saveFile(file: GeneratedFile): Promise<boolean>;
  /** Sends `message` with the file. Has no result, because Android reports many completed shares as cancelled. */
  shareFile(file: GeneratedFile, message?: string): Promise<void>;
  /** Erases the app's own copies of the files that were saved or shared. */
  eraseCachedFiles(): Promise<void>;
};
