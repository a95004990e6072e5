import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PrintableReport } from '@/types/print.types';

import { exportsFolder } from './exports.service';
import { embedFonts, PAGE_MARGIN } from './print/paper';
import { pdfName } from './print/pdfName';

const A4_POINTS = { width: 595, height: 842 };

function exportedFile(owner: string, title: string): File {
  const folder = exportsFolder(owner);
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, `${pdfName(title)}.pdf`);
}

async function readFont(font: Asset): Promise<string> {
  const { localUri, uri } = await font.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

async function writeReport({ childId, title, render }: PrintableReport): Promise<File> {
  // iOS takes its margins from the option, and Android from the page's CSS.
  const html = render({ fonts: await embedFonts(readFont), margin: Platform.OS === 'ios' ? 0 : PAGE_MARGIN });
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  // Without textZoom, Android would print with the phone's large-text setting and overflow the pages.
  const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins, textZoom: 100 });
  const file = exportedFile(childId, title);
  await new File(uri).move(file, { overwrite: true });
  return file;
}

function share(file: File): Promise<void> {
  return shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function printPdf(localUri: string): Promise<void> {
  try {
    await printAsync({ uri: localUri });
  } catch (error) {
    // iOS rejects when the adult merely closes the print sheet.
    const dismissed = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!dismissed) throw error;
  }
}

export async function sharePdf(localUri: string, fileName: string): Promise<void> {
  const file = exportedFile('sheets', fileName);
  await new File(localUri).copy(file, { overwrite: true });
  await share(file);
}

export async function printReport(report: PrintableReport): Promise<void> {
  await printPdf((await writeReport(report)).uri);
}

export async function shareReport(report: PrintableReport): Promise<void> {
  await share(await writeReport(report));
}
