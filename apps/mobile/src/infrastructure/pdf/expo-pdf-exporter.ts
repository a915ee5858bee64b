import type { PdfExporter } from '@weft/domain';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export const expoPdfExporter: PdfExporter = {
  async exportPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html });
    await shareAsync(uri, { mimeType: 'application/pdf', dialogTitle: fileName });
  },
};
