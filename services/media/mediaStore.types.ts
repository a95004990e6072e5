import type { MediaRef } from '@/types/question.types';

/** Where catalog files are kept. They hold nothing personal, so all accounts on a device share them. */
export interface MediaStore {
  list(): Promise<ReadonlySet<MediaRef>>;
  /** Keeps the whole file or none of it. */
  save(ref: MediaRef, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  uriOf(ref: MediaRef): Promise<string>;
  readText(ref: MediaRef): Promise<string>;
}
