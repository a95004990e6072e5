import type { Asset } from 'expo-asset';

import type { PrintableReport } from '@/types/print.types';

import { embedFonts, PAGE_MARGIN } from './print/paper';
import { pdfName } from './print/pdfName';
import { loadPrintFrame } from './print/printFrame';

async function readFont(font: Asset): Promise<string> {
  // The font is a file of the app itself, already in the browser's cache.
  const bytes = new Uint8Array(await (await fetch(font.uri, { cache: 'force-cache' })).arrayBuffer());
  return `data:font/ttf;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

export async function printPdf(localUri: string): Promise<void> {
  (await loadPrintFrame({ src: localUri })).contentWindow?.print();
}

export async function sharePdf(localUri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: localUri,
    download: `${pdfName(fileName)}.pdf`,
  }).click();
}

export async function printReport({ title, render }: PrintableReport): Promise<void> {
  const frame = await loadPrintFrame({
    srcdoc: render({ fonts: await embedFonts(readFont), margin: PAGE_MARGIN }),
  });
  // "Save as PDF" names the file after the outer page.
  const appTitle = document.title;
  document.title = pdfName(title);
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = appTitle;
  });
  frame.contentWindow?.print();
}

/** A browser makes its PDFs in the print dialog. */
export function shareReport(report: PrintableReport): Promise<void> {
  return printReport(report);
}
