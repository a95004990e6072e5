import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { noto, say } from '@/content/authoring';
import { catalog } from '@/content/catalog';
import { music } from '@/content/music';

import { buildMedia, surveyMedia } from './mediaFolder';
import { CONTENT_FOLDERS } from './paths';
import { notoSvg } from './pictures';
import { renderSpeech } from './sound';

jest.mock('./sound', () => ({
  SOUND_OPTIONS: jest.requireActual('./sound').SOUND_OPTIONS,
  renderSpeech: jest.fn(async (input) => `voice: ${input}`),
  renderTune: async (midi) => midi,
  encodeRecording: async (path) => jest.requireActual('node:fs').readFileSync(path),
}));

describe('the committed files (run `npm run content:build` if this fails)', () => {
  test('none is missing, stale or unused', () => {
    const { outdated, unused } = surveyMedia(catalog, CONTENT_FOLDERS);
    expect({ outdated: outdated.map(({ ref }) => ref), unused }).toEqual({ outdated: [], unused: [] });
  });

  test('they weigh less than 50 MB', () => {
    const sizes = readdirSync(CONTENT_FOLDERS.media, { recursive: true }).map(
      (name) => statSync(join(CONTENT_FOLDERS.media, name)).size,
    );
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(50_000_000);
  });
});

describe('building', () => {
  let root, folders;
  const ball = say('bola');
  const built = (ref) => readFileSync(join(folders.media, ref), 'utf8');
  const record = (name, sound = 'a person') => writeFileSync(join(folders.recordings, name), sound);
  const tune = (pitch) =>
    music('test', [{ instrument: 0, notes: [{ pitch, startMs: 0, endMs: 9, velocity: 90 }] }]);

  beforeEach(() => {
    root = mkdtempSync(join(tmpdir(), 'media-test-'));
    folders = { media: join(root, 'media'), recordings: join(root, 'recordings') };
    mkdirSync(folders.recordings);
  });
  afterEach(() => rmSync(root, { recursive: true }));

  test('redoes only what changed or went missing, and removes what nothing uses', async () => {
    expect(await buildMedia([ball, say(' BOLA'), noto('cat'), tune(60)], folders)).toEqual({
      built: 3,
      kept: 0,
      removed: 0,
    });
    expect(await buildMedia([ball, noto('cat'), tune(60)], folders)).toEqual({
      built: 0,
      kept: 3,
      removed: 0,
    });
    expect(await buildMedia([ball, tune(62)], folders)).toEqual({ built: 1, kept: 1, removed: 1 });
    expect(existsSync(join(folders.media, noto('cat')))).toBe(false);
    rmSync(join(folders.media, ball.clip));
    expect(await buildMedia([ball, tune(62)], folders)).toEqual({ built: 1, kept: 1, removed: 0 });
  });

  test('a recording replaces its clip until it is taken away', async () => {
    const name = basename(ball.clip).replace('.mp3', '.WAV').toUpperCase();
    await buildMedia(ball, folders);
    for (const take of ['first take', 'second take']) {
      record(name, take);
      await buildMedia(ball, folders);
      expect(built(ball.clip)).toBe(take);
    }
    rmSync(join(folders.recordings, name));
    renderSpeech.mockRejectedValueOnce(new Error('no voice'));
    await expect(buildMedia(ball, folders)).rejects.toThrow('no voice');
    await buildMedia(ball, folders);
    expect(built(ball.clip)).toBe('voice: bola');
  });

  test.each([
    ['bola.mp3', 'matches no clip'],
    [basename(ball.clip).replace('.mp3', '.m4a'), 'MP3 or WAV'],
  ])('the recording %s is refused: %s', async (name, cause) => {
    record(name);
    await expect(buildMedia(ball, folders)).rejects.toThrow(cause);
  });

  test('the voice gets each sentence on a line of its own, and so pauses between them', async () => {
    const story = say('O gato dorme. Ele ronca.');
    await buildMedia(story, folders);
    expect(built(story.clip)).toBe('voice: o gato dorme.\nele ronca.');
  });

  test('an unknown picture is named', async () => {
    await expect(buildMedia(noto('saci'), folders)).rejects.toThrow('no picture named "saci"');
  });
});

test('a picture stands alone as SVG 1.1, with a size and its links declared', () => {
  const svg = notoSvg('abacus');
  expect(svg).toMatch(
    /^<svg xmlns="[^"]+" xmlns:xlink="[^"]+" width="128" height="128" viewBox="0 0 128 128">/,
  );
  expect(svg).toContain(' xlink:href="#');
  expect(svg).not.toContain(' href=');
});
