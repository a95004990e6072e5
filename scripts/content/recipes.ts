import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';

import { voiceInputOf } from '@/content/authoring';
import { scoreOf } from '@/content/music';
import { mediaRefsIn } from '@/domain/mediaRefs';
import type { MediaRef } from '@/types/question.types';

import { fingerprintOf } from './fingerprint';
import { midiOf } from './midi';
import { notoSvg } from './pictures';
import { encodeRecording, renderSpeech, renderTune, SOUND_OPTIONS } from './sound';

export interface Recipe {
  ref: MediaRef;
  /** Changes whenever what the file is made from does. */
  fingerprint: string;
  render: () => Promise<Uint8Array | string>;
}

/** The path of each human recording, by the clip that it replaces. */
export function recordingsIn(folder: string): Map<MediaRef, string> {
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => !name.startsWith('.')) : [];
  const recordings = new Map<MediaRef, string>();
  for (const name of names) {
    const clip = `audio/${parse(name).name.trim().toLowerCase()}.mp3`;
    if (!/\.(mp3|wav)$/i.test(name)) throw new Error(`The recording ${name} must be an MP3 or WAV file.`);
    if (recordings.has(clip))
      throw new Error(`There are two recordings named ${parse(name).name}. Keep one.`);
    recordings.set(clip, join(folder, name));
  }
  return recordings;
}

function recipeFor(ref: MediaRef, recording: string | undefined): Recipe {
  const { dir, name } = parse(ref);
  const { voice, voiceMp3, recordingMp3, band, bandMp3 } = SOUND_OPTIONS;
  const madeFrom = (sources: unknown[], render: Recipe['render']): Recipe => ({
    ref,
    fingerprint: fingerprintOf(JSON.stringify(sources)),
    render,
  });

  if (recording) {
    return madeFrom([fingerprintOf(readFileSync(recording)), recordingMp3], () => encodeRecording(recording));
  }
  if (dir === 'pictures') {
    const svg = notoSvg(name);
    return madeFrom([svg], async () => svg);
  }
  if (dir === 'music') {
    const midi = midiOf(scoreOf(ref));
    return madeFrom([fingerprintOf(midi), band, bandMp3], () => renderTune(midi));
  }
  const input = voiceInputOf(ref);
  return madeFrom([input, voice, voiceMp3], () => renderSpeech(input));
}

/** How to make each file that the content names. Runs no outside program. */
export function recipesFor(content: unknown, recordingsFolder: string): Recipe[] {
  const refs = mediaRefsIn(content).sort();
  const recordings = recordingsIn(recordingsFolder);
  for (const [clip, path] of recordings) {
    if (!refs.includes(clip)) {
      throw new Error(`The recording ${parse(path).base} matches no clip. See \`npm run content:clips\`.`);
    }
  }
  return refs.map((ref) => recipeFor(ref, recordings.get(ref)));
}
