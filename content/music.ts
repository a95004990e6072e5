import type { MediaRef } from '@/types/question.types';

export interface Note {
  /** A MIDI note number: 60 is middle C. */
  pitch: number;
  startMs: number;
  endMs: number;
  /** 1 to 127. */
  velocity: number;
}

export interface Part {
  /** A General MIDI program, counted from 0. */
  instrument: number | 'drums';
  notes: Note[];
}

const scores = new Map<MediaRef, Part[]>();

/** A tune that the build renders from its parts. */
export function music(name: string, parts: Part[]): MediaRef {
  const ref = `music/${name}.mp3`;
  scores.set(ref, parts);
  return ref;
}

export function scoreOf(ref: MediaRef): Part[] {
  const parts = scores.get(ref);
  if (!parts) throw new Error(`${ref} was not made by music().`);
  return parts;
}
