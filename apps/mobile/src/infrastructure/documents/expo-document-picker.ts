import { type DocumentPicker, TEMPORARY_DIRECTORY } from '@weft/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // The iOS picker itself returns a copy, which copyToCacheDirectory would leave behind.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
    const asset = assets?.[0];
    if (!asset) return null;

    // From here the next launch deletes the copy if the process ends before deleteCopy.
    const directory = new Directory(Paths.document, TEMPORARY_DIRECTORY, 'picked');
    directory.create({ intermediates: true, idempotent: true });
    const file = new File(asset.uri);
    await file.move(directory, { overwrite: true });
    return {
      name: asset.name,
      byteLength: file.size,
      async readBytes(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
      async deleteCopy() {
        if (file.exists) file.delete();
      },
    };
  },
};
