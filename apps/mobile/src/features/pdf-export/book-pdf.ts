import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import type { MoodPack, RenderedPdf } from '@weft/domain';
import { fromByteArray } from 'base64-js';

import type { AppContext } from '@/application/app-context';
import { createThreadPdf, type PdfRequest } from '@/application/pdf-export/pdf-use-cases';

import { renderBookHtml } from './book-html';

interface BookRequest extends Omit<PdfRequest, 'renderHtml'> {
  font: { assetId: number; sizeScale: number };
  moodPack: MoodPack;
}

export async function createBookPdf(
  context: AppContext,
  { font, moodPack, ...request }: BookRequest,
): Promise<RenderedPdf> {
  const fonts = {
    journalFontData: fromByteArray(await context.pdfExporter.readFont(font.assetId)),
    labelFontData: fromByteArray(await context.pdfExporter.readFont(IBMPlexMono_500Medium)),
    sizeScale: font.sizeScale,
  };
  return createThreadPdf(context, {
    ...request,
    renderHtml: (content) => renderBookHtml({ ...content, fonts, moodPack }),
  });
}
