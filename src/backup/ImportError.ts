/** Why a file was refused. Each reason has a message under `backup.problems`. */
export type ImportErrorReason =
  | 'emptyFile'
  | 'unknownFormat'
  | 'invalidEncoding'
  | 'invalidJson'
  | 'truncatedFile'
  | 'invalidField'
  | 'duplicateId'
  | 'missingCounter'
  | 'spreadsheetExport'
  | 'newerVersion'
  | 'fileTooLarge'
  | 'recordTooLarge'
  | 'peerFileTooLarge'
  | 'invalidZip'
  | 'invalidBetterCounterRow'
  | 'reformattedTimestamps'
  | 'invalidLoopRow';

export interface ImportErrorLocation {
  /** A JSON path such as `counters[2].name`, or a path inside a zip file. */
  path?: string;
  /** Counted from 1. */
  rowNumber?: number;
}

/** The picked file cannot be imported. Nothing was changed. */
export class ImportError extends Error {
  override name = 'ImportError';
  readonly reason: ImportErrorReason;
  readonly location: ImportErrorLocation;

  constructor(reason: ImportErrorReason, location: ImportErrorLocation = {}) {
    super(
      `Import refused: reason=${reason}, location=${JSON.stringify(location)}`,
    );
    this.reason = reason;
    this.location = location;
  }
}
