/** Keeps the archive and CSV code out of the launch bundle. */
export const loadTransferModule = () => import('@weft/transfer');
