import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

import { createClient } from '@supabase/supabase-js';

import { noto, say } from '@/content/authoring';
import { mediaRefsIn } from '@/domain/mediaRefs';
import { publishEdition } from '@/scripts/catalog/publishEdition';
import { editionOf } from '@/scripts/catalog/rows';
import { createVisitorClient } from '@/services/supabase/clients';
import { serviceClient, signedOutClient, sql, stack } from '@/tests/support/backend';

// Other tests share these tables. No diagnostic or plan draws on pre-school writing, and the prefix keeps
// the real catalog from being retired.
const PREFIX = 'test-publish-';
const UNUSED_CELL = {
  areaKey: 'writing',
  schoolYears: ['pre'],
  difficulty: 1,
  curriculumCodes: ['EI03EF09'],
};

const prompt = say('Onde está o gato?');
const question = {
  kind: 'choice',
  prompt: [prompt],
  options: [
    { value: 'gato', picture: noto('cat') },
    { value: 'sol', text: 'SOL' },
  ],
  key: ['gato'],
};
const item = (name, changes = {}) => ({
  ...UNUSED_CELL,
  id: PREFIX + name,
  form: 'B',
  slot: 1,
  subskill: 'ownName',
  summary: 'Achar o gato',
  retired: false,
  question: { ...question, ...changes },
});
const game = {
  ...UNUSED_CELL,
  id: `${PREFIX}game`,
  title: 'Jogo',
  type: 'game',
  minLevel: 1,
  maxLevel: 1,
  minutes: 1,
  subskills: ['ownName'],
  content: { type: 'game', rounds: [question] },
};

let root, folders;

function write(path, text = randomUUID()) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), text);
}

async function publish(quizItems, { activities = [], client = serviceClient(), ...options } = {}) {
  const edition = editionOf({ skillAreas: [], quizItems, activities }, folders);
  return publishEdition(client, edition, { idPrefix: PREFIX, ...options });
}

const rowsOf = (table) => sql(`select * from ${table} where id like $1 order by id`, [`${PREFIX}%`]);
const download = (ref) => fetch(`${stack.url}/storage/v1/object/public/catalog/${ref}`);

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'publish-test-'));
  folders = { media: join(root, 'media'), recordings: join(root, 'recordings') };
  const sheets = ['.pdf', '-1.png', '-2.png'].map((ending) => `sheets/${game.id}${ending}`);
  [prompt.clip, noto('cat'), ...sheets].forEach((ref) => write(`media/${ref}`));
});

afterEach(async () => {
  rmSync(root, { recursive: true });
  for (const table of ['quiz_items', 'activities'])
    await sql(`delete from ${table} where id like $1`, [`${PREFIX}%`]);
});

test('rows point to files that hash to their names, and publishing again does nothing', async () => {
  expect(await publish([item('a')], { activities: [game] })).toEqual({ filesSent: 6, rowsWritten: 2 });

  const [itemRow] = await rowsOf('quiz_items');
  const [gameRow] = await rowsOf('activities');
  expect(itemRow.answer).toEqual({ key: ['gato'] });
  const { rounds } = await (await download(gameRow.content_url)).json();
  expect(rounds).toEqual([{ ...itemRow.options, kind: 'choice', key: ['gato'] }]);

  const types = [];
  for (const ref of mediaRefsIn([itemRow, gameRow])) {
    const response = await download(ref);
    const hash = createHash('sha256')
      .update(Buffer.from(await response.arrayBuffer()))
      .digest('hex');
    expect(ref.split('.')[0]).toBe(hash.slice(0, 16));
    types.push(response.headers.get('content-type').split(';')[0]);
  }
  expect(types.sort().join(' ')).toBe(
    'application/json application/pdf audio/mpeg image/png image/png image/svg+xml',
  );

  expect(await publish([item('a')], { activities: [game] })).toEqual({ filesSent: 0, rowsWritten: 0 });
});

test('what is gone is retired, keeps its files, and can come back', async () => {
  await publish([item('a')], { activities: [game] });
  await publish([item('b')]);
  const [gameRow] = await rowsOf('activities');
  expect(gameRow.retired).toBe(true);
  expect((await download(gameRow.content_url)).status).toBe(200);
  expect((await rowsOf('quiz_items')).map(({ retired }) => retired)).toEqual([true, false]);

  await publish([item('a')]);
  expect((await rowsOf('quiz_items')).map(({ retired }) => retired)).toEqual([false, true]);
});

test.each([
  ['key', { key: ['sol'] }],
  ['options', { options: [...question.options, { value: 'lua', text: 'LUA' }] }],
  ['prompt', { prompt: [{ ...prompt, text: 'Onde está o sol?' }] }],
])("a published item's %s can be rewritten only in a disposable project", async (_part, changes) => {
  await publish([item('a')]);
  const before = await rowsOf('quiz_items');
  await expect(publish([item('a', changes), item('b')])).rejects.toThrow(/test-publish-a\.\n.*new id/);
  expect(await rowsOf('quiz_items')).toEqual(before);
  expect(await publish([item('a', changes)], { disposable: true })).toEqual({ filesSent: 0, rowsWritten: 1 });
});

test('a published item takes a human recording', async () => {
  await publish([item('a')]);
  write(`recordings/${basename(prompt.clip)}`);
  write(`media/${prompt.clip}`, 'a person');
  await publish([item('a')]);
  const [{ options, prompt_audio_url }] = await rowsOf('quiz_items');
  expect(options.prompt).toEqual([{ text: prompt.text, clip: prompt_audio_url, recorded: true }]);
  expect(await (await download(prompt_audio_url)).text()).toBe('a person');
});

test('no row is written until all files are up, and the next run goes on from there', async () => {
  const losePictures = (url, init) =>
    String(url).endsWith('.svg') ? Promise.reject(new Error('lost')) : fetch(url, init);
  const client = createVisitorClient({
    createClient,
    url: stack.url,
    key: stack.secretKey,
    fetch: losePictures,
  });
  await expect(publish([item('a')], { client })).rejects.toThrow('Could not upload');
  expect(await rowsOf('quiz_items')).toEqual([]);
  expect(await publish([item('a')])).toEqual({ filesSent: 1, rowsWritten: 1 });
});

test('a wrong key, a repeated id and a missing file are named', async () => {
  await expect(publish([item('a')], { client: signedOutClient() })).rejects.toThrow('the secret one');
  await expect(publish([item('a'), item('a')])).rejects.toThrow('test-publish-a is used twice');
  rmSync(join(folders.media, noto('cat')));
  await expect(publish([item('a')])).rejects.toThrow('pictures/cat.svg is missing');
  expect(await rowsOf('quiz_items')).toEqual([]);
});
