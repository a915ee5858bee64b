/** A FileStore whose `files` map is open to assertions. */
export function createMemoryFileStore() {
  const files = new Map();
  const listPathsUnder = (directory) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  return {
    files,
    readBytes: async (path) => files.get(path) ?? null,
    writeBytes: async (path, bytes) => void files.set(path, bytes),
    async openWriter(path) {
      const chunks = [];
      return {
        write: async (bytes) => void chunks.push(bytes.slice()),
        close: async () => void files.set(path, new Uint8Array(Buffer.concat(chunks))),
      };
    },
    hasFile: async (path) => files.has(path),
    listFileNames: async (directory) =>
      listPathsUnder(directory).map((path) => path.slice(directory.length + 1)),
    deletePath: async (path) =>
      [path, ...listPathsUnder(path)].forEach((filePath) => files.delete(filePath)),
    getUri: async (path) => `memory://${path}`,
    clearCache: async () => listPathsUnder('cache').forEach((path) => files.delete(path)),
  };
}
