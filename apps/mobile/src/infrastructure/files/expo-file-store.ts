import type { FileStore } from '@weft/domain';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** The directories under Paths.cache in which Expo modules leave copies of user content. */
const MODULE_CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

// Paths.document is resolved on each call: the iOS container path changes between app updates.
const getFile = (path: string) => new File(Paths.document, path);

function createEmptyFile(path: string): File {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function deleteIfPresent(root: Directory, path: string): void {
  const { exists, isDirectory } = Paths.info(Paths.join(root, path));
  if (exists) (isDirectory ? new Directory(root, path) : new File(root, path)).delete();
}

export const expoFileStore: FileStore = {
  async readBytes(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },
  async writeBytes(path, bytes) {
    const partialPath = `${path}.partial`;
    try {
      const partialFile = createEmptyFile(partialPath);
      partialFile.write(bytes);
      partialFile.moveSync(getFile(path), { overwrite: true });
    } finally {
      deleteIfPresent(Paths.document, partialPath);
    }
  },
  async openWriter(path) {
    const handle = createEmptyFile(path).open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  hasFile: async (path) => getFile(path).exists,
  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  deletePath: async (path) => deleteIfPresent(Paths.document, path),
  getUri: async (path) => getFile(path).uri,
  async clearCache() {
    for (const name of MODULE_CACHE_DIRECTORIES) deleteIfPresent(Paths.cache, name);
    await Image.clearMemoryCache();
  },
};
