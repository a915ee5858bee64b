import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { expoDocumentPicker } from './expo-document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoDocumentPicker.pickDocument()).toBeNull();
});

it('keeps a single copy, in the temporary directory, until deleteCopy', async () => {
  const pickerCopy = new File(Paths.cache, 'copy.csv');
  pickerCopy.create();
  pickerCopy.write(Uint8Array.of(1, 2, 3, 4));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'export.csv', uri: pickerCopy.uri }] });

  const document = await expoDocumentPicker.pickDocument();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    copyToCacheDirectory: Platform.OS === 'android',
  });
  expect(document).toMatchObject({ name: 'export.csv', byteLength: 4 });
  expect([...(await document.readBytes(1, 2))]).toEqual([2, 3]);
  expect(pickerCopy.exists).toBe(false);

  const directory = new Directory(Paths.document, 'temporary/picked');
  expect(directory.list()).toHaveLength(1);
  await document.deleteCopy();
  await document.deleteCopy();
  expect(directory.list()).toEqual([]);
});
