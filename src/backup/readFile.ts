import type { InputFile } from '../services/FileSystem';
import type { ProgressHandler } from '../storage/progress';
import { ImportError } from './ImportError';

/** Parsing a chunk blocks the JavaScript thread, so it is small. */
const CHUNK_BYTE_COUNT = 64 * 1024;

export async function forEachChunk(
  file: InputFile,
  onChunk: (chunk: Uint8Array, offset: number) => void | Promise<void>,
  onProgress?: ProgressHandler,
): Promise<void> {
  let offset = 0;
  while (offset < file.byteCount) {
    onProgress?.(offset / file.byteCount);
    const chunk = await file.readBytes(
      offset,
      Math.min(CHUNK_BYTE_COUNT, file.byteCount - offset),
    );
    if (chunk.length === 0) {
      throw new ImportError('truncatedFile');
    }
    await onChunk(chunk, offset);
    offset += chunk.length;
  }
}

export async function readAllBytes(
  file: InputFile,
  onProgress?: ProgressHandler,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.byteCount);
  await forEachChunk(
    file,
    (chunk, offset) => bytes.set(chunk, offset),
    onProgress,
  );
  return bytes;
}

/** Decodes UTF-8 and drops a byte-order mark. Unless `fatal` is false, it refuses invalid bytes. */
export function decodeText(
  bytes: Uint8Array,
  { fatal } = { fatal: true },
): string {
  // eslint-disable-next-line no-restricted-globals -- native/polyfills installs it.
  const decoder = new TextDecoder('utf-8', { fatal });
  let text = '';
  try {
    // The polyfill for Hermes copies its input into an array of numbers.
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      text += decoder.decode(
        bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
        { stream: true },
      );
    }
    return text + decoder.decode();
  } catch {
    throw new ImportError('invalidEncoding');
  }
}
