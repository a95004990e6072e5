import type { Speech } from '@/types/question.types';

export const wordsIn = (text: string): string[] => text.toLowerCase().match(/\p{L}+/gu) ?? [];

function partsOf(content: unknown): object[] {
  if (typeof content !== 'object' || content === null) return [];
  return [content, ...Object.values(content).flatMap(partsOf)];
}

/** All that is spoken in a piece of content, at any depth. */
export const speechesIn = (content: unknown) =>
  partsOf(content).filter((part): part is Speech => 'clip' in part);

/** All that is spoken or shown in a piece of content, at any depth. A song's lines count, not its timed syllables. */
export const textsIn = (content: unknown) =>
  partsOf(content)
    .filter((part) => !('startMs' in part))
    .flatMap((part) => ('text' in part && typeof part.text === 'string' ? part.text : []));
