import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadModule } from 'hunspell-asm';

async function readDictionary(): Promise<(text: string) => boolean> {
  const hunspell = await loadModule();
  // The package is ESM only, so its two data files are read by path.
  const folder = path.dirname(require.resolve('dictionary-pt'));
  const mount = (name: string) => hunspell.mountBuffer(readFileSync(path.join(folder, name)), name);
  const checker = hunspell.create(mount('index.aff'), mount('index.dic'));
  return (text) => checker.spell(text);
}

let dictionary: ReturnType<typeof readDictionary> | undefined;

/** Loads the pt-BR spelling dictionary, once, and gives a test of whether a text is one of its words. */
export const loadDictionary = () => (dictionary ??= readDictionary());
