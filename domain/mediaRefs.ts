import type { MediaRef } from '@/types/question.types';

const MEDIA_REF = /^[\w/-]+\.(?:mp3|svg|png|pdf|json)$/;

export function isMediaRef(value: unknown): value is MediaRef {
  return typeof value === 'string' && MEDIA_REF.test(value);
}

/** Every catalog file that a piece of content names, once each, in order of first use. */
export function mediaRefsIn(value: unknown): MediaRef[] {
  const refs = new Set<MediaRef>();
  const visit = (part: unknown): void => {
    if (isMediaRef(part)) refs.add(part);
    else if (typeof part === 'object' && part !== null) Object.values(part).forEach(visit);
  };
  visit(value);
  return [...refs];
}
