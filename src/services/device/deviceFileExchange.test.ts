import { pick, saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { createDeviceFileExchange } from './deviceFileExchange';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/App Data/Caches' },
  FileSystem: { readFile: jest.fn(), writeFile: jest.fn(), ls: jest.fn(), unlink: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { name: 'divo-roj.ics', mimeType: 'text/calendar', text: 'હોરમઝદ' };
const FILE_URI = 'file:///App%20Data/Caches/divo-roj.ics';
const CANCELLATION = { code: 'OPERATION_CANCELED' };
const fileExchange = createDeviceFileExchange();

afterEach(() => jest.resetAllMocks());

test('reports the size of a picked file without reading it', async () => {
  pick.mockResolvedValue([{ name: 'a.ics', size: 12, uri: 'content://documents/1' }]);

  expect(await fileExchange.pickFile()).toMatchObject({ name: 'a.ics', byteCount: 12 });
  expect(FileSystem.readFile).not.toHaveBeenCalled();
});

test('reads a picked file through its URI', async () => {
  pick.mockResolvedValue([{ name: null, size: null, uri: 'content://documents/1' }]);
  FileSystem.readFile.mockImplementation(async uri => `text of ${uri}`);

  const file = await fileExchange.pickFile();

  expect(await file.readText()).toBe('text of content://documents/1');
});

test('reads the bytes of a picked file through Base64', async () => {
  pick.mockResolvedValue([{ name: 'a.zip', size: 3, uri: 'content://documents/1' }]);
  FileSystem.readFile.mockImplementation(async (_, encoding) =>
    Buffer.from([80, 75, 255]).toString(encoding),
  );

  const file = await fileExchange.pickFile();

  expect([...(await file.readBytes())]).toEqual([80, 75, 255]);
});

test('a cancelled picker gives null', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await fileExchange.pickFile()).toBeNull();
});

test('any other picker error rejects', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(fileExchange.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('saves a copy of a cache file through the system dialog', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  expect(await fileExchange.saveFile(FILE)).toBe(true);
  expect(FileSystem.writeFile).toHaveBeenCalledWith('/App Data/Caches/divo-roj.ics', FILE.text);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: [FILE_URI],
    fileName: FILE.name,
    mimeType: FILE.mimeType,
    copy: true,
  });
});

test('a cancelled save gives false', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await fileExchange.saveFile(FILE)).toBe(false);
});

test('a save whose result holds an error rejects', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);

  await expect(fileExchange.saveFile(FILE)).rejects.toThrow('No data was copied');
});

test('shares a cache file, and asks that cancelling be no error', async () => {
  await fileExchange.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({ url: FILE_URI, type: FILE.mimeType, failOnCancel: false });
});

test('shares a line of text with a file', async () => {
  await fileExchange.shareFile(FILE, 'Navroze Mubarak');

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ message: 'Navroze Mubarak' }));
});

test('decodes a binary file into the cache directory', async () => {
  await fileExchange.shareFile({ name: 'divo-card.png', mimeType: 'image/png', base64: 'iVBORw==' });

  expect(FileSystem.writeFile).toHaveBeenCalledWith('/App Data/Caches/divo-card.png', 'iVBORw==', 'base64');
});

test('erases only the exported files from the cache directory', async () => {
  FileSystem.ls.mockResolvedValue(['installation-id', 'divo-backup-2024-08-15.json', 'http-cache']);

  await fileExchange.eraseCachedFiles();

  expect(FileSystem.unlink.mock.calls).toEqual([['/App Data/Caches/divo-backup-2024-08-15.json']]);
});
