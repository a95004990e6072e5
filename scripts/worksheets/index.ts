import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium, type Page } from '@playwright/test';

import { activities } from '@/content/activities';

import { fingerprintOf } from '../content/fingerprint';
import { CONTENT_FOLDERS } from '../content/paths';
import { findChromium } from '../lib/chromium';
import { worksheetHtml } from './Worksheet';

const SHEETS = join(CONTENT_FOLDERS.media, 'sheets');
/** What each sheet was built from, so that an unchanged one is left alone. */
const FINGERPRINTS = join(SHEETS, 'fingerprints.json');
const PREVIEW_WIDTH = 500;

interface Sheet {
  id: string;
  title: string;
  html: string;
}

const filesOf = (id: string) =>
  readdirSync(SHEETS)
    .filter((name) => name.replace(/(-\d+\.png|\.pdf)$/, '') === id)
    .map((name) => join(SHEETS, name));

async function printSheet(page: Page, sheet: Sheet): Promise<void> {
  await page.evaluate(async ({ title, html }) => {
    document.title = title;
    document.body.innerHTML = html;
    await Promise.all([
      ...Array.from(document.fonts, (font) => font.load()),
      ...Array.from(document.images, (image) => image.decode()),
    ]);
  }, sheet);
  const path = join(SHEETS, `${sheet.id}.pdf`);
  await page.pdf({ path, preferCSSPageSize: true, printBackground: true });
  execFileSync('qpdf', [
    '--object-streams=generate',
    '--recompress-flate',
    '--compression-level=9',
    '--replace-input',
    path,
  ]);
}

function drawPreviews(id: string): void {
  const stem = join(SHEETS, id);
  const size = ['-scale-to-x', String(PREVIEW_WIDTH), '-scale-to-y', '-1'];
  execFileSync('pdftoppm', ['-png', '-gray', ...size, `${stem}.pdf`, stem]);
  // Four greys are enough for a preview, at a fraction of the size.
  const pages = filesOf(id).filter((file) => file.endsWith('.png'));
  execFileSync('mogrify', [
    '-strip',
    '+dither',
    '-colorspace',
    'Gray',
    '-posterize',
    '4',
    '-depth',
    '2',
    '-quality',
    '90',
    ...pages,
  ]);
}

/** Each activity's sheet as it should be, and the fingerprints of those built. */
export function surveyWorksheets() {
  const built: Record<string, string> = existsSync(FINGERPRINTS)
    ? JSON.parse(readFileSync(FINGERPRINTS, 'utf8'))
    : {};
  const styles = ['page.css', 'exercises.css']
    .map((name) => readFileSync(join(__dirname, name), 'utf8'))
    .join('');
  const sheets = activities.map((activity) => {
    const html = worksheetHtml(activity);
    const fingerprint = fingerprintOf(styles + html);
    return { id: activity.id, title: activity.title, html, fingerprint };
  });
  return { built, sheets };
}

/** Writes the PDF and page images of each activity that changed, and removes those of activities that are gone. */
export async function buildWorksheets(): Promise<void> {
  mkdirSync(SHEETS, { recursive: true });
  const { built, sheets } = surveyWorksheets();
  const saveFingerprints = () =>
    writeFileSync(FINGERPRINTS, `${JSON.stringify(built, Object.keys(built).sort(), 1)}\n`);

  for (const [id, fingerprint] of Object.entries(built)) {
    if (sheets.some((sheet) => sheet.id === id && sheet.fingerprint === fingerprint)) continue;
    filesOf(id).forEach((file) => rmSync(file));
    delete built[id];
  }
  saveFingerprints();

  const missing = sheets.filter(({ id }) => !built[id] || !existsSync(join(SHEETS, `${id}.pdf`)));
  if (missing.length === 0) return;
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await page.goto(pathToFileURL(join(__dirname, 'page.html')).href);
    for (const sheet of missing) {
      await printSheet(page, sheet);
      drawPreviews(sheet.id);
      built[sheet.id] = sheet.fingerprint;
      saveFingerprints();
    }
  } finally {
    await browser.close();
  }
}
