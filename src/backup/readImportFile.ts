import { MAX_FILE_BYTE_COUNT, type InputFile } from '../services/FileSystem';
import type { ImportContent, ImportSource, ReadRequest } from './ImportContent';
import { ImportError } from './ImportError';
import { parseBetterCounterExport } from './peers/betterCounter';
import { parseLoopExport } from './peers/loop';
import { readPeerExport } from './peers/readPeerExport';
import { readBackup } from './readBackup';
import { decodeText, readAllBytes } from './readFile';
import { hasSpreadsheetHeader } from './writeSpreadsheet';

const HEAD_BYTE_COUNT = 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';

/** It does not match a BetterCounter name such as `[Work] Coffee`. */
const JSON_START_PATTERN = /^\s*(\{\s*("|\}|$)|\[\s*[{"])/;

/** Detects the format from the first bytes of `file`, not from its name. */
async function detectSource(file: InputFile): Promise<ImportSource> {
  const byteCount = Math.min(file.byteCount, HEAD_BYTE_COUNT);
  const headBytes = await readAllBytes({ ...file, byteCount });
  const head = decodeText(headBytes, { fatal: false });
  if (head.trim() === '') {
    throw new ImportError('emptyFile');
  }
  if (head.startsWith(ZIP_SIGNATURE)) {
    return 'loop';
  }
  if (JSON_START_PATTERN.test(head)) {
    return 'fivebar';
  }
  if (hasSpreadsheetHeader(head)) {
    throw new ImportError('spreadsheetExport');
  }
  // Its format has no marker, so its parser refuses every other file.
  return 'betterCounter';
}

/** Reads a file of any supported format. Throws `ImportError` for any other. */
export async function readImportFile(
  request: ReadRequest,
): Promise<ImportContent> {
  if (request.file.byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ImportError('fileTooLarge');
  }
  switch (await detectSource(request.file)) {
    case 'fivebar':
      return readBackup(request);
    case 'loop':
      return readPeerExport(request, parseLoopExport);
    case 'betterCounter':
      return readPeerExport(request, parseBetterCounterExport);
  }
}
