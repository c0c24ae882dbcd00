import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { strToU8 } from 'fflate';
import Share from 'react-native-share';
import { createId } from '../domain/ids';
import {
  MAX_FILE_BYTE_COUNT,
  type FileSystem,
  type InputFile,
  type OutputFile,
} from '../services/FileSystem';
import { logError } from './logError';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // A JSON filter disables valid backups on some Android devices.
    const [pickedDocument] = await pick({ type: [types.allFiles] });
    return pickedDocument;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

function describeUncopiedFile(
  name: string | null,
  byteCount: number,
): InputFile {
  return {
    name,
    byteCount,
    readBytes: () =>
      Promise.reject(new Error(`A file of ${byteCount} bytes is not readable`)),
    close: () => Promise.resolve(),
  };
}

async function openLocalCopy(
  name: string | null,
  localUri: string,
): Promise<InputFile> {
  // react-native-fs strips the scheme but does not decode the rest.
  const path = decodeURIComponent(localUri);
  const { size } = await stat(path);
  return {
    name,
    byteCount: size,
    // The library's `ascii` is Latin-1: one character for each byte.
    readBytes: async (offset, length) =>
      strToU8(await read(path, length, offset, 'ascii'), true),
    // `keepLocalCopy` creates a directory for each copy.
    close: () => unlink(path.slice(0, path.lastIndexOf('/'))),
  };
}

async function pickFile(): Promise<InputFile | null> {
  const pickedDocument = await pickDocument();
  if (pickedDocument === null) {
    return null;
  }
  const { uri, name, size } = pickedDocument;
  if (size !== null && size > MAX_FILE_BYTE_COUNT) {
    return describeUncopiedFile(name, size);
  }

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return openLocalCopy(name, copy.localUri);
  }
  // Android reports the copy of an empty file as an error.
  if (size === 0) {
    return describeUncopiedFile(name, size);
  }
  throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
}

async function createOutputFile(
  fileName: string,
  mimeType: string,
): Promise<OutputFile> {
  // Another app may still be reading an earlier export with the same `fileName`.
  const directory = `${EXPORT_DIRECTORY}/${createId()}`;
  const path = `${directory}/${fileName}`;
  await mkdir(directory);
  await writeFile(path, '', 'utf8');
  return {
    appendText: text => appendFile(path, text, 'utf8'),
    async share() {
      const { success } = await Share.open({
        url: `file://${path}`,
        type: mimeType,
        failOnCancel: false,
      });
      return success;
    },
    delete: () => unlink(directory),
  };
}

async function deleteEarlierExports(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

/**
 * Also deletes the exports of earlier launches. They cannot be deleted after
 * sharing, because Android resolves before the receiving app reads the file.
 */
export function createNativeFileSystem(): FileSystem {
  const cleanup = deleteEarlierExports().catch(logError);
  return {
    pickFile,
    async createOutputFile(fileName, mimeType) {
      await cleanup;
      return createOutputFile(fileName, mimeType);
    },
  };
}
