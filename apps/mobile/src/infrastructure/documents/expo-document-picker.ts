import type { DocumentPicker } from '@weft/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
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
    };
  },
};
