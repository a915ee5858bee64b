/** A5, in points. */
export const PDF_PAGE = {
  width: 420,
  height: 595,
  margins: { top: 48, right: 46, bottom: 54, left: 46 },
} as const;

export interface RenderedPdf {
  /** Opens the share sheet. */
  sharePdf(): Promise<void>;
}

export interface PdfExporter {
  /** Returns the content of a bundled font file. */
  readFont(assetId: number): Promise<Uint8Array>;
  /** Renders the self-contained `html` on PDF_PAGE pages, to a file named `fileName`. */
  renderPdf(html: string, fileName: string): Promise<RenderedPdf>;
}
