import { expect } from './app-driver';

/** Runs `startExport` and returns the HTML that the preview passes to the print dialog. */
export async function captureExportedHtml(page, startExport, timeout = 15_000) {
  await page.evaluate(() => {
    delete globalThis.exportedHtml;
    new MutationObserver(() => {
      globalThis.exportedHtml ??= document.querySelector('iframe')?.srcdoc;
    }).observe(document.body, { childList: true });
  });
  await startExport();
  await expect
    .poll(() => page.evaluate(() => Boolean(globalThis.exportedHtml)), { timeout })
    .toBe(true);
  return page.evaluate(() => globalThis.exportedHtml);
}

/** Prints `html` with Chromium to a PDF file at `path`. */
export async function printHtml(browserContext, html, path) {
  const printPage = await browserContext.newPage();
  await printPage.setContent(html);
  await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();
}
