/** A file that the user picked. */
export interface InputFile {
  byteCount: number;
  /** Reads up to `length` bytes from byte `offset`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, if there is one. */
  close(): Promise<void>;
}

/** A UTF-8 file in the cache directory. */
export interface OutputFile {
  appendText(text: string): Promise<void>;
  /** Opens the share sheet. Dismissing the sheet is not an error. */
  share(): Promise<void>;
  delete(): Promise<void>;
}

export interface FileSystem {
  /** Resolves to null when the user dismisses the picker. */
  pickFile(): Promise<InputFile | null>;
  createOutputFile(fileName: string, mimeType: string): Promise<OutputFile>;
}
