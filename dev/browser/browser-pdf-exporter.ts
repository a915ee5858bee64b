import type { PdfExporter } from '@weft/domain';
import { Asset } from 'expo-asset';

async function printDocument(html: string, fileName: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { title: fileName, srcdoc: html });
  // A frame with `display: none` would not load its fonts.
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) =>
    document.body.appendChild(frame).addEventListener('load', resolve),
  );
  await frame.contentDocument?.fonts.ready;

  // The print dialog names the file after the top-level document.
  const pageTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, '');
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = pageTitle;
    setTimeout(() => frame.remove());
  });
  frame.contentWindow?.print();
}

/** The browser's print dialog, with its "Save as PDF", stands in for the share sheet. */
export const browserPdfExporter: PdfExporter = {
  async readFont(assetId) {
    const response = await fetch(Asset.fromModule(assetId).uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  renderPdf: async (html, fileName) => ({ sharePdf: () => printDocument(html, fileName) }),
};
