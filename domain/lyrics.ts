import type { LyricLine } from '@/types/activity.types';

/** The line to show `ms` into the tune, and how many of its syllables have begun. A line shows before it starts. */
export function placeInLyrics(lines: LyricLine[], ms: number): { line: number; sung: number } {
  const unfinished = lines.findIndex(({ syllables }) => syllables.some(({ endMs }) => endMs > ms));
  const line = unfinished === -1 ? lines.length - 1 : unfinished;
  return { line, sung: lines[line]?.syllables.filter(({ startMs }) => startMs <= ms).length ?? 0 };
}
