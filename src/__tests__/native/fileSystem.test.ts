import { Platform } from 'react-native';
import { nativeModules } from '../../../test/nativeModules';
import { createNativeFileSystem } from '../../native/fileSystem';
import { MAX_FILE_BYTE_COUNT } from '../../services/FileSystem';

const EXPORT_PATH_PATTERN = /^\/Caches\/exports\/[\w-]+\/backup\.json$/;

function mockModules(reportedSize: number | null = null) {
  const files = Object.assign(nativeModules.ReactNativeFs, {
    appendFile: jest.fn().mockResolvedValue(null),
    read: jest.fn(),
    stat: jest.fn().mockResolvedValue({ size: 300 }),
    unlink: jest.fn().mockResolvedValue(null),
    writeFile: jest.fn().mockResolvedValue(null),
  });
  const picker = Object.assign(nativeModules.RNDocumentPicker, {
    pick: jest.fn().mockResolvedValue([
      {
        uri: 'content://documents/7',
        name: 'backup.json',
        size: reportedSize,
      },
    ]),
    keepLocalCopy: jest
      .fn()
      .mockResolvedValue([
        { status: 'success', localUri: 'file:///App%20Caches/1234/import' },
      ]),
  });
  const share = Object.assign(nativeModules.RNShare, {
    isBase64File: jest.fn().mockResolvedValue(false),
    open: jest.fn().mockResolvedValue({ success: true }),
  });
  return { files, picker, share };
}

function createOutputFile() {
  return createNativeFileSystem().createOutputFile(
    'backup.json',
    'application/json',
  );
}

describe('pickFile', () => {
  it('takes the size from the local copy', async () => {
    mockModules(0);

    expect(await createNativeFileSystem().pickFile()).toMatchObject({
      name: 'backup.json',
      byteCount: 300,
    });
  });

  it('reads bytes that are not valid UTF-8 unchanged, from the decoded path', async () => {
    const { files } = mockModules();
    const expectedBytes = [0x00, 0x8c, 0xff, 0xe8];
    files.read.mockResolvedValue(Buffer.from(expectedBytes).toString('base64'));
    const file = await createNativeFileSystem().pickFile();

    const bytes = await file!.readBytes(100, 4);

    expect(Array.from(bytes)).toEqual(expectedBytes);
    expect(files.read).toHaveBeenCalledWith('/App Caches/1234/import', 4, 100);
  });

  it('deletes the directory of the copy on close', async () => {
    const { files } = mockModules();
    const file = await createNativeFileSystem().pickFile();

    await file!.close();

    expect(files.unlink.mock.calls).toEqual([['/App Caches/1234']]);
  });

  it('resolves to null when the picker is dismissed', async () => {
    const { picker } = mockModules();
    picker.pick.mockRejectedValue(
      Object.assign(new Error(), { code: 'OPERATION_CANCELED' }),
    );

    expect(await createNativeFileSystem().pickFile()).toBeNull();
  });

  it('rejects when the copy resolves with an error status', async () => {
    const { picker } = mockModules();
    picker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'ENOSPC' },
    ]);

    await expect(createNativeFileSystem().pickFile()).rejects.toThrow('ENOSPC');
  });

  it('returns an empty file although its copy fails', async () => {
    const { picker } = mockModules(0);
    picker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data was copied' },
    ]);

    expect(await createNativeFileSystem().pickFile()).toMatchObject({
      byteCount: 0,
    });
  });

  it('does not copy a file over the limit', async () => {
    const { picker } = mockModules(MAX_FILE_BYTE_COUNT + 1);

    const file = await createNativeFileSystem().pickFile();

    expect(file).toMatchObject({ byteCount: MAX_FILE_BYTE_COUNT + 1 });
    expect(picker.keepLocalCopy).not.toHaveBeenCalled();
  });
});

describe('createOutputFile', () => {
  it('appends UTF-8 to a file in the cache', async () => {
    const { files } = mockModules();
    const file = await createOutputFile();

    await file.appendText('茶 👍');

    expect(files.appendFile).toHaveBeenCalledWith(
      expect.stringMatching(EXPORT_PATH_PATTERN),
      Buffer.from('茶 👍').toString('base64'),
    );
  });

  it('shares a file URL with an explicit type', async () => {
    const { files, share } = mockModules();
    const file = await createOutputFile();

    await file.share();

    const [path] = files.writeFile.mock.lastCall as [string];
    const url = `file://${path}`;
    expect(share.open).toHaveBeenCalledWith({
      // The library renames this option for iOS.
      ...(Platform.OS === 'ios' ? { urls: [url] } : { url }),
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('resolves to false when the share sheet is dismissed', async () => {
    const { share } = mockModules();
    share.open.mockResolvedValue({ success: false });
    const file = await createOutputFile();

    await expect(file.share()).resolves.toBe(false);
  });

  it('deletes the exports of earlier launches, but not the file that it shares', async () => {
    const { files } = mockModules();
    files.exists.mockResolvedValue(true);
    const file = await createOutputFile();

    await file.share();

    expect(files.unlink.mock.calls).toEqual([['/Caches/exports']]);
  });
});
