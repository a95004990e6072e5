import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { voice } from '@/locales/pt-BR/voice';

import { renderSpeech } from './content/sound';

/** Renders only the missing clips, so a human recording saved under a cue's name stays. */
async function buildCues() {
  for (const [name, text] of Object.entries(voice.cues)) {
    const path = join(__dirname, '../assets/cues', `${name}.mp3`);
    if (existsSync(path)) continue;
    writeFileSync(path, await renderSpeech(text));
    console.log(`Rendered ${name}.mp3`);
  }
}

void buildCues();
