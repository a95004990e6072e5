import { createHash } from 'node:crypto';

/** The first 16 hex digits of the SHA-256. */
export function fingerprintOf(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 16);
}
