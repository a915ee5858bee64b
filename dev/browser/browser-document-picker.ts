import type { DocumentPicker } from '@weft/domain';
import { getDocumentAsync } from 'expo-document-picker';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    const file = asset?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteLength: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      deleteCopy: async () => URL.revokeObjectURL(asset.uri),
    };
  },
};
