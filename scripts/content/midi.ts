import { type MidiEvent, writeMidi } from 'midi-file';

import type { Part } from '@/content/music';

const DRUM_CHANNEL = 9;
/** At MIDI's default 120 beats a minute, this makes a tick one millisecond. */
const TICKS_PER_BEAT = 500;

function trackOf({ instrument, notes }: Part, index: number): MidiEvent[] {
  const channel = instrument === 'drums' ? DRUM_CHANNEL : index;
  const moments = [
    ...notes.map((note) => ({ type: 'noteOff' as const, at: note.endMs, note })),
    ...notes.map((note) => ({ type: 'noteOn' as const, at: note.startMs, note })),
  ].sort((a, b) => a.at - b.at);

  return [
    { type: 'programChange', deltaTime: 0, channel, programNumber: instrument === 'drums' ? 0 : instrument },
    ...moments.map(({ type, at, note }, position) => ({
      type,
      deltaTime: at - (moments[position - 1]?.at ?? 0),
      channel,
      noteNumber: note.pitch,
      velocity: note.velocity,
    })),
    { type: 'endOfTrack', deltaTime: 0, meta: true },
  ];
}

export function midiOf(parts: Part[]): Uint8Array {
  const header = { format: 1 as const, numTracks: parts.length, ticksPerBeat: TICKS_PER_BEAT };
  return Uint8Array.from(writeMidi({ header, tracks: parts.map(trackOf) }));
}
