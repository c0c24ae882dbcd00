import { unzipSync, type Unzipped } from 'fflate';
import Papa from 'papaparse';
import { ImportError } from '../ImportError';
import { decodeText } from '../readFile';
import { normalizeText } from './normalizeText';
import { MAX_PEER_BYTE_COUNT } from './PeerExport';

const HABITS_FILE_NAME = 'Habits.csv';
const REQUIRED_FILE_PATTERN = /(^|\/)(Habits|Checkmarks)\.csv$/;

/** The directory starts with the habit's position. Loop strips the name after it to ASCII. */
const CHECKMARKS_PATH_PATTERN = /^(\d+)[^/]*\/Checkmarks\.csv$/;

export interface CsvFile {
  path: string;
  /** Trimmed fields, without empty rows. */
  rows: string[][];
}

interface LoopArchive {
  habits: CsvFile;
  /** Only the habits that were selected for the export have one. */
  checkmarksByPosition: Map<number, CsvFile>;
}

function extractFiles(bytes: Uint8Array): Unzipped {
  let unpackedByteCount = 0;
  try {
    return unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        unpackedByteCount += originalSize;
        if (unpackedByteCount > MAX_PEER_BYTE_COUNT) {
          throw new ImportError('peerFileTooLarge');
        }
        return REQUIRED_FILE_PATTERN.test(name);
      },
    });
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('invalidZip');
  }
}

function parseCsvFile(path: string, bytes: Uint8Array): CsvFile {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimitersToGuess: [',', ';', '\t'],
    skipEmptyLines: 'greedy',
    transform: normalizeText,
  });
  // An unclosed quote would merge the rows after it into one field.
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw new ImportError('invalidLoopRow', {
      path,
      rowNumber: (quoteError.row ?? 0) + 1,
    });
  }
  return { path, rows: data };
}

/** Also reads an export that was unpacked and zipped again inside a directory. */
export function readLoopArchive(bytes: Uint8Array): LoopArchive {
  const files = Object.entries(extractFiles(bytes));
  const habitsFile = files.find(([path]) => path.endsWith(HABITS_FILE_NAME));
  if (!habitsFile) {
    throw new ImportError('unknownFormat');
  }
  const habits = parseCsvFile(...habitsFile);
  const rootLength = habits.path.length - HABITS_FILE_NAME.length;

  const checkmarksByPosition = new Map<number, CsvFile>();
  for (const [path, content] of files) {
    const position = CHECKMARKS_PATH_PATTERN.exec(path.slice(rootLength))?.[1];
    if (position !== undefined) {
      checkmarksByPosition.set(Number(position), parseCsvFile(path, content));
    }
  }
  return { habits, checkmarksByPosition };
}
