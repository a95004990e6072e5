import pMap from 'p-map';

import { MediaError } from '@/domain/mediaError';
import type { MediaRef } from '@/types/question.types';

import { fetchCatalogFile } from './media/fetchCatalogFile';
import { mediaStore } from './media/mediaStore';

const DOWNLOADS_AT_ONCE = 5;

const underWay = new Map<MediaRef, Promise<void>>();

/** Callers that want the same file at the same time share one download. */
function download(ref: MediaRef): Promise<void> {
  const job =
    underWay.get(ref) ??
    fetchCatalogFile(ref)
      .then((bytes) => mediaStore.save(ref, bytes))
      .finally(() => underWay.delete(ref));
  underWay.set(ref, job);
  return job;
}

async function missingAmong(refs: readonly MediaRef[]): Promise<MediaRef[]> {
  const saved = await mediaStore.list();
  return refs.filter((ref) => !saved.has(ref));
}

/** Fetches the files that the device lacks, so calling it again resumes. Fails with a `MediaError`. */
export async function downloadMedia(
  refs: readonly MediaRef[],
  onProgress?: (done: number, total: number) => void,
): Promise<void> {
  const wanted = [...new Set(refs)];
  const missing = await missingAmong(wanted);
  let done = wanted.length - missing.length;
  let isOver = false;
  onProgress?.(done, wanted.length);
  try {
    await pMap(
      missing,
      async (ref) => {
        await download(ref);
        done += 1;
        if (!isOver) onProgress?.(done, wanted.length);
      },
      { concurrency: DOWNLOADS_AT_ONCE },
    );
  } finally {
    // Downloads still under way after a failure finish quietly.
    isOver = true;
  }
}

export async function hasMedia(refs: readonly MediaRef[]): Promise<boolean> {
  return (await missingAmong(refs)).length === 0;
}

async function requireMedia(refs: readonly MediaRef[]): Promise<void> {
  const [missing] = await missingAmong(refs);
  if (missing) throw new MediaError('notDownloaded', `${missing} is not on the device.`);
}

/** The address of each file on the device. Never uses the network. */
export async function openMedia(refs: readonly MediaRef[]): Promise<Record<MediaRef, string>> {
  await requireMedia(refs);
  return Object.fromEntries(await Promise.all(refs.map(async (ref) => [ref, await mediaStore.uriOf(ref)])));
}

/** Reads a JSON file that is on the device. */
export async function readMediaJson<Content>(ref: MediaRef): Promise<Content> {
  await requireMedia([ref]);
  return JSON.parse(await mediaStore.readText(ref));
}
