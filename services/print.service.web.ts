import type { Asset } from 'expo-asset';

import type { PrintableReport } from '@/types/print.types';

import { embedFonts, PAGE_MARGIN } from './print/paper';
import { pdfName } from './print/pdfName';

const FRAME_ID = 'print-frame';

async function readFont(font: Asset): Promise<string> {
  // The font is a file of the app itself, already in the browser's cache.
  const bytes = new Uint8Array(await (await fetch(font.uri, { cache: 'force-cache' })).arrayBuffer());
  return `data:font/ttf;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

/** Loads a document out of sight, so that printing it leaves the app's own page out. */
function loadFrame(source: { src: string } | { srcdoc: string }): Promise<HTMLIFrameElement> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), source, {
    id: FRAME_ID,
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}

export async function printPdf(localUri: string): Promise<void> {
  (await loadFrame({ src: localUri })).contentWindow?.print();
}

export async function sharePdf(localUri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: localUri,
    download: `${pdfName(fileName)}.pdf`,
  }).click();
}

export async function printReport({ title, render }: PrintableReport): Promise<void> {
  const frame = await loadFrame({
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
