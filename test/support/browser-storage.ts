/** Returns every OPFS file, SQLite's included, and localStorage, as Latin-1 text by path. */
export function readBrowserStorage(page) {
  return page.evaluate(async () => {
    const contents = { localStorage: JSON.stringify(localStorage) };
    async function readDirectory(directory, path) {
      for await (const [name, handle] of directory) {
        if (handle.kind === 'directory') await readDirectory(handle, `${path}${name}/`);
        else
          contents[path + name] = new TextDecoder('latin1').decode(
            await (await handle.getFile()).arrayBuffer(),
          );
      }
    }
    await readDirectory(await navigator.storage.getDirectory(), '');
    return contents;
  });
}
