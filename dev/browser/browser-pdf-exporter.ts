import type { PdfExporter } from '@weft/domain';

/** Opens the browser's print dialog for the document. */
export const browserPdfExporter: PdfExporter = {
  async exportPdf(html) {
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
    await new Promise((resolve) =>
      document.body.appendChild(frame).addEventListener('load', resolve),
    );
    frame.contentWindow?.print();
  },
};
