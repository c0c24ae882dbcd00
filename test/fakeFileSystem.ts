import type {
  FileSystem,
  InputFile,
  OutputFile,
} from '../src/services/FileSystem';

interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FakeFileSystem extends FileSystem {
  /** Every file that reached the share sheet, oldest first. */
  sharedFiles: SharedFile[];
  /** Picked files that are not closed, and output files that are not deleted. */
  cachedFileCount: number;
  /** The most bytes that one read returns. */
  maxReadLength: number;
  shouldDismissShareSheet: boolean;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
  /** What the picker returns from now on. Until it is set, the picker is dismissed. */
  setPickedFile(content: string | Uint8Array, fileName?: string): void;
}

export function createFakeFileSystem(): FakeFileSystem {
  let pickedFile: { name: string; bytes: Uint8Array } | null = null;

  function openInputFile(name: string, bytes: Uint8Array): InputFile {
    fileSystem.cachedFileCount += 1;
    return {
      name,
      byteCount: bytes.length,
      async readBytes(offset, length) {
        if (fileSystem.shouldFailReads) {
          throw new Error('EIO: input/output error');
        }
        const readLength = Math.min(length, fileSystem.maxReadLength);
        return bytes.slice(offset, offset + readLength);
      },
      async close() {
        fileSystem.cachedFileCount -= 1;
      },
    };
  }

  async function createOutputFile(
    fileName: string,
    mimeType: string,
  ): Promise<OutputFile> {
    const parts: string[] = [];
    fileSystem.cachedFileCount += 1;
    return {
      async appendText(text) {
        if (fileSystem.shouldFailWrites) {
          throw new Error('ENOSPC: no space left on device');
        }
        parts.push(text);
      },
      async share() {
        fileSystem.sharedFiles.push({
          fileName,
          mimeType,
          text: parts.join(''),
        });
        return !fileSystem.shouldDismissShareSheet;
      },
      async delete() {
        fileSystem.cachedFileCount -= 1;
      },
    };
  }

  const fileSystem: FakeFileSystem = {
    sharedFiles: [],
    cachedFileCount: 0,
    maxReadLength: Infinity,
    shouldDismissShareSheet: false,
    shouldFailReads: false,
    shouldFailWrites: false,
    setPickedFile(content, fileName = 'backup.json') {
      const bytes =
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content;
      pickedFile = { name: fileName, bytes };
    },
    pickFile: async () =>
      pickedFile && openInputFile(pickedFile.name, pickedFile.bytes),
    createOutputFile,
  };
  return fileSystem;
}
