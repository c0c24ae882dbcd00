/** 1 GB. A larger `InputFile` reports its `byteCount` but cannot be read. */
export const MAX_FILE_BYTE_COUNT = 2 ** 30;

/** A file that the user picked. */
export interface InputFile {
  /** Null when the file's provider gives none. */
  name: string | null;
  byteCount: number;
  /** Reads up to `length` bytes from `offset`, which is below `byteCount`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, if there is one. */
  close(): Promise<void>;
}

/** A UTF-8 file in the cache directory. */
export interface OutputFile {
  appendText(text: string): Promise<void>;
  /** Opens the share sheet. Resolves to false when the user dismisses it. */
  share(): Promise<boolean>;
  delete(): Promise<void>;
}

export interface FileSystem {
  /** Resolves to null when the user dismisses the picker. */
  pickFile(): Promise<InputFile | null>;
  createOutputFile(fileName: string, mimeType: string): Promise<OutputFile>;
}
