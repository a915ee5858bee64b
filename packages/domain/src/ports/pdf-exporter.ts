export interface PdfExporter {
  /** Renders the self-contained `html` to a PDF and offers it to the user as `fileName`. */
  exportPdf(html: string, fileName: string): Promise<void>;
}
