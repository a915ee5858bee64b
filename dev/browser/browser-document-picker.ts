import type { DocumentPicker } from '@weft/domain';
import { getDocumentAsync } from 'expo-document-picker';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteLength: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
};
