import { PDF_PAGE, type PdfExporter, TEMPORARY_DIRECTORY } from '@weft/domain';
import { withTimeout } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** On iOS, printToFileAsync never settles when the system terminates its web view. */
const RENDER_TIMEOUT_MS = 180_000;

export const expoPdfExporter: PdfExporter = {
  async readFont(assetId) {
    // In a release build this copies the file out of the app package, without a network request.
    const { localUri } = await Asset.fromModule(assetId).downloadAsync();
    if (!localUri) throw new Error(`Font asset ${assetId} has no localUri`);
    return new File(localUri).bytes();
  },

  async renderPdf(html, fileName) {
    // Without textZoom, Android applies the system font scale to the document.
    const { uri } = await withTimeout(
      () => printToFileAsync({ html, ...PDF_PAGE, textZoom: 100 }),
      RENDER_TIMEOUT_MS,
    );
    // The receiving app can read the file after shareAsync resolves, so it stays until next launch.
    const directory = new Directory(Paths.document, TEMPORARY_DIRECTORY);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    await new File(uri).move(file, { overwrite: true });
    return {
      sharePdf: () => shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
    };
  },
};
