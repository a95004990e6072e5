import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import pRetry from 'p-retry';

import { MediaError } from '@/domain/mediaError';
import { CATALOG_BUCKET, publishedRef } from '@/domain/mediaRefs';
import { guardedFetch } from '@/services/transport.service';
import type { MediaRef } from '@/types/question.types';
import { settings } from '@/utils/settings';

async function request(ref: MediaRef) {
  const server = settings.supabaseUrl.replace(/\/+$/, '');
  try {
    const response = await guardedFetch(`${server}/storage/v1/object/public/${CATALOG_BUCKET}/${ref}`);
    return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
  } catch (cause) {
    throw new MediaError('offline', `The server could not be reached for ${ref}.`, { cause });
  }
}

/** The bytes of a catalog file, only if they hash to its name. A cut body or a Wi-Fi login page does not. */
export function fetchCatalogFile(ref: MediaRef): Promise<Uint8Array<ArrayBuffer>> {
  return pRetry(
    async () => {
      const { status, bytes } = await request(ref);
      if (status !== 200) throw new MediaError('unavailable', `The server answered ${status} for ${ref}.`);
      const sha256 = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
      if (publishedRef(sha256, ref) !== ref) throw new MediaError('unavailable', `${ref} arrived broken.`);
      return bytes;
    },
    { retries: 2, minTimeout: 400 },
  );
}
