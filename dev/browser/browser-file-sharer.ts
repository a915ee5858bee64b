import type { FileSharer } from '@weft/domain';

import { opfsFileStore } from './opfs-file-store';

/** Downloads the file. */
export const browserFileSharer: FileSharer = {
  async shareFile(path) {
    const anchor = document.createElement('a');
    anchor.href = await opfsFileStore.getUri(path);
    anchor.download = path.slice(path.lastIndexOf('/') + 1);
    anchor.click();
  },
};
