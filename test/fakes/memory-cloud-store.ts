/** A CloudStore whose `files` and `changes` are open to assertions. A cursor is an index into `changes`. */
export function createMemoryCloudStore({ pageSize = 100 } = {}) {
  const files = new Map();
  let changes = [];
  let generation = 0;

  const store = {
    files,
    /** The number of files stored and paths deleted so far. */
    writeCount: 0,

    expireCursors() {
      generation++;
      changes = [...files].map(([path, { revision, modifiedAt }]) => ({
        path,
        revision,
        modifiedAt,
      }));
    },

    /** Replaces a file unconditionally, as another program would. Returns its revision. */
    writeFile(path, bytes, modifiedAt = 0) {
      const revision = (++store.writeCount).toString(16).padStart(9, '0');
      const metadata = { revision, modifiedAt: modifiedAt - (modifiedAt % 1000) };
      files.set(path, { bytes, ...metadata });
      changes.push({ path, ...metadata });
      return revision;
    },

    async list(cursor) {
      const [cursorGeneration, cursorIndex] = cursor?.split(':').map(Number) ?? [];
      const isReset = cursorGeneration !== generation;
      const startIndex = isReset ? 0 : cursorIndex;
      const endIndex = Math.min(startIndex + pageSize, changes.length);
      return {
        changes: changes.slice(startIndex, endIndex),
        cursor: `${generation}:${endIndex}`,
        hasMore: endIndex < changes.length,
        isReset,
      };
    },

    async get(path) {
      const file = files.get(path);
      return file ? { bytes: file.bytes, revision: file.revision } : null;
    },

    put: async (uploads) =>
      uploads.map(({ path, bytes, expectedRevision, modifiedAt }) =>
        (files.get(path)?.revision ?? null) === expectedRevision
          ? { status: 'stored', revision: store.writeFile(path, bytes, modifiedAt) }
          : { status: 'conflict' },
      ),

    async delete(path, expectedRevision) {
      if (expectedRevision !== null && files.get(path)?.revision !== expectedRevision) return;
      for (const filePath of files.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) files.delete(filePath);
      }
      store.writeCount++;
      changes.push({ path, revision: null, modifiedAt: 0 });
    },
  };
  return store;
}
