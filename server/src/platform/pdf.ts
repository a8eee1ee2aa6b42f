import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import type { Language } from '@kvadrat/core/local';

export type PdfDocument = PDFKit.PDFDocument;

export const PDF_MARGIN = 44;
export const PDF_COLOURS = {
  ink: '#171717',
  soft: '#525252',
  line: '#E5E5E5',
  action: '#2563EB',
  tint: '#BFD7FB',
  brand: '#DC2626',
  caution: '#92400E',
};

// The fonts built into PDF readers lack č, ć and đ.
const fontFile = (name: string): string =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

/** An A4 document with the fonts `regular` and `bold`. */
export async function renderPdf(
  { title, language }: { title: string; language: Language },
  draw: (document: PdfDocument) => void,
): Promise<Buffer> {
  // Loaded on first use, which keeps it out of every command's start.
  const { default: Document } = await import('pdfkit');
  const document = new Document({
    size: 'A4',
    margin: PDF_MARGIN,
    lang: language,
    displayTitle: true,
    info: { Title: title, Creator: 'Kvadrat' },
  });
  document.registerFont('regular', fontFile('DejaVuSans'));
  document.registerFont('bold', fontFile('DejaVuSans-Bold'));
  draw(document.font('regular').fillColor(PDF_COLOURS.ink));
  document.end();
  return buffer(document);
}
