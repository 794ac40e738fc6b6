import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import { html } from '../../features/print/html';
import { devicePdfRenderer } from './devicePdfRenderer';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/Caches', MainBundleDir: '/Divo.app' },
  FileSystem: { cpAsset: jest.fn(), readFile: jest.fn(), unlink: jest.fn() },
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const DOCUMENT = {
  baseName: 'divo-calendar-2027',
  title: '2027',
  language: 'en',
  paper: 'a4',
  orientation: 'landscape',
  css: '',
  body: html`<p>Roshan</p>`,
};

async function getConverterOptions(platform) {
  Platform.OS = platform;
  await devicePdfRenderer.renderPdf(DOCUMENT);
  return generatePDF.mock.calls[0][0];
}

beforeEach(() => {
  jest.resetAllMocks();
  FileSystem.readFile.mockImplementation(async (path, encoding) => `${encoding}:${path}`);
  generatePDF.mockResolvedValue({ filePath: '/tmp/output.pdf', base64: 'JVBERg==' });
});

test('resolves to a named PDF', async () => {
  expect(await devicePdfRenderer.renderPdf(DOCUMENT)).toEqual({
    name: 'divo-calendar-2027.pdf',
    mimeType: 'application/pdf',
    base64: 'JVBERg==',
  });
});

test("deletes the converter's file", async () => {
  await devicePdfRenderer.renderPdf(DOCUMENT);

  expect(FileSystem.unlink).toHaveBeenCalledWith('/tmp/output.pdf');
});

test('rejects an empty PDF', async () => {
  generatePDF.mockResolvedValue({ filePath: '/tmp/output.pdf', base64: '' });

  await expect(devicePdfRenderer.renderPdf(DOCUMENT)).rejects.toThrow('is empty');
});

test('passes the page size in points', async () => {
  expect(await getConverterOptions('android')).toMatchObject({ width: 842, height: 595 });
});

test('Android gets its margin from CSS', async () => {
  expect((await getConverterOptions('android')).html).toContain('595pt; margin: 28pt;');
});

test('iOS gets its margin from the padding alone', async () => {
  expect(await getConverterOptions('ios')).toMatchObject({
    padding: 28,
    html: expect.stringContaining('595pt; margin: 0pt;'),
  });
});

test('iOS embeds the fonts of the main bundle', async () => {
  expect((await getConverterOptions('ios')).html).toContain('base64:/Divo.app/Manrope-ExtraBold.ttf');
});

test('Android embeds a copy of each font asset', async () => {
  const assetsByPath = new Map();
  FileSystem.cpAsset.mockImplementation(async (asset, path) => assetsByPath.set(path, asset));
  FileSystem.readFile.mockImplementation(async path => assetsByPath.get(path));

  expect((await getConverterOptions('android')).html).toContain('base64,fonts/Manrope-ExtraBold.ttf');
});
