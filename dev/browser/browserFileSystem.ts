import type {
  FileSystem,
  InputFile,
  OutputFile,
} from '../../src/services/FileSystem';

function openFileChooser(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickFile(): Promise<InputFile | null> {
  const file = await openFileChooser();
  if (!file) {
    return null;
  }
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    async close() {},
  };
}

async function createOutputFile(
  fileName: string,
  mimeType: string,
): Promise<OutputFile> {
  const parts: Blob[] = [];
  return {
    async appendText(text) {
      parts.push(new Blob([text]));
    },
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new File(parts, fileName, { type: mimeType }),
      );
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
      return true;
    },
    async delete() {
      parts.length = 0;
    },
  };
}

/** Sharing is a download, and picking is the browser's file chooser. */
export const browserFileSystem: FileSystem = { pickFile, createOutputFile };
