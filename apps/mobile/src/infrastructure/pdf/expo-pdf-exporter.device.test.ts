import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoPdfExporter } from './expo-pdf-exporter';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeCacheFile(fileName, content) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

afterEach(() => jest.useRealTimers());

it('prints A5 pages and shares them as fileName, replacing an earlier export', async () => {
  for (const content of ['first', 'second']) {
    const { uri } = writeCacheFile('output.pdf', content);
    printToFileAsync.mockResolvedValue({ uri });
    await (await expoPdfExporter.renderPdf('<p>Book</p>', 'Pottery.pdf')).sharePdf();

    const [sharedUri, { mimeType }] = shareAsync.mock.lastCall;
    expect(sharedUri).toMatch(/\/temporary\/Pottery\.pdf$/);
    expect(mimeType).toBe('application/pdf');
    expect(await new File(sharedUri).text()).toBe(content);
    expect(new File(uri).exists).toBe(false);
  }
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    html: '<p>Book</p>',
    width: 420,
    height: 595,
  });
});

it('rejects when the print web view never responds', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValue(new Promise(() => {}));
  const assertion = expect(expoPdfExporter.renderPdf('', 'A.pdf')).rejects.toThrow('timed out');
  await jest.runAllTimersAsync();
  await assertion;
});

it('reads a font from the local copy of its asset', async () => {
  const { uri } = writeCacheFile('font.ttf', new Uint8Array([0, 1, 0, 0]));
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: uri }) });
  expect([...(await expoPdfExporter.readFont(7))]).toEqual([0, 1, 0, 0]);
});
