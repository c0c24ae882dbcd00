import { TextDecoder } from '@bacons/text-decoder';
import { readFixture } from '../../../test/backupHelpers';
import { createBackupParser } from '../../backup/backupParser';
import { decodeText } from '../../backup/readFile';

const NAME = 'Tea, "green" 茶 👍';

// On a phone the importers get this decoder in place of Node's.
Object.assign(globalThis, { TextDecoder });

/** It copies the bytes, because the polyfill's `instanceof` fails for a buffer from outside Jest's realm. */
function encodeText(text: string, encoding: BufferEncoding = 'utf8') {
  return Uint8Array.from(Buffer.from(text, encoding));
}

it('decodes a name in a backup', () => {
  const elements = createBackupParser().parseChunk(
    encodeText(readFixture('backup-v1.json')),
  );

  expect(elements.map(element => element.value)).toContainEqual(
    expect.objectContaining({ name: NAME }),
  );
});

it('decodes text that starts with a byte-order mark and spans several chunks', () => {
  const text = '茶👍'.repeat(30_000);

  expect(decodeText(encodeText(`\uFEFF${text}`))).toBe(text);
});

it('refuses invalid UTF-8', () => {
  expect(() => decodeText(encodeText('Café au lait', 'latin1'))).toThrow(
    'invalidEncoding',
  );
});
