import { catalog } from '@/content/catalog';

import { main } from '../lib/run';
import { buildWorksheets } from '../worksheets';
import { buildMedia } from './mediaFolder';
import { CONTENT_FOLDERS } from './paths';
import { progressLine } from './progressLine';

main(async () => {
  const { built, kept, removed } = await buildMedia(catalog, CONTENT_FOLDERS, progressLine('Building media'));
  console.log(`Media: ${built} built, ${kept} up to date, ${removed} removed.`);
  if (!process.argv.includes('--no-sheets')) await buildWorksheets();
});
