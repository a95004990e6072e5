import { storageOn } from '@/tests/support/disk';

import { cachedList } from './cachedList';

const FIRST = [{ id: 'a', title: 'Antes' }];
const SECOND = [{ id: 'a', title: 'Depois' }, { id: 'b' }];
const offline = () => Promise.reject(new Error('offline'));

let disk;
beforeEach(() => void (disk = new Map()));
const open = (download, more = {}) =>
  cachedList({
    storage: storageOn(disk),
    key: 'list',
    download,
    isInUse: () => false,
    onChange() {},
    ...more,
  });

test('offline, a list is an error until it has been downloaded once', async () => {
  await expect(open(offline).read()).rejects.toThrow('offline');
  await open(async () => FIRST).read();
  expect(await open(offline).read()).toEqual(FIRST);
});

test("the device's copy is given at once, and renewed once in the background", async () => {
  await open(async () => FIRST).read();
  const download = jest.fn(async () => SECOND);
  let list;
  const changed = new Promise((onChange) => (list = open(download, { onChange })));

  expect(await list.read()).toEqual(FIRST);
  await changed;
  expect(await list.read()).toEqual(SECOND);
  expect(download).toHaveBeenCalledTimes(1);
});

test('while a child plays, new entries arrive and known ones stay as they are', async () => {
  await open(async () => FIRST).read();
  const list = open(async () => SECOND, { isInUse: () => true });
  await list.include(['b']);
  expect(await list.read()).toEqual([...FIRST, { id: 'b' }]);
});
