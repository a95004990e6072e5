import type { AuthoredActivity } from '@/types/activity.types';

import { sayText } from '../../lexicon/speech';
import { music } from '../../music';
import { ensure, listOf } from '../../questions/options';
import { activityOf, asPrinted, type Reading, roundsOf } from '../reading';
import { accompany, BEATS_PER_BAR, GROOVES, INSTRUMENTS } from './band';
import { BEATS_PER_LINE, type MelodyNote, setToMusic } from './melody';

interface Song extends Reading {
  groove: keyof typeof GROOVES;
  lead: keyof typeof INSTRUMENTS;
  beatsPerMinute: number;
  /** A phrase and its two chords for each line. A tune shorter than the lyrics starts over. */
  tune: [phrase: string, chords: string][];
  /** The notation is in melody.ts. */
  lyrics: string[];
}

const LEAD_VELOCITY = 108;

export function song(written: Song): AuthoredActivity {
  const { id, tune, lyrics } = written;
  const groove = GROOVES[written.groove];
  const pulseMs = 60_000 / written.beatsPerMinute / groove.pulsesPerBeat;
  const timed = ({ start, end }: MelodyNote, line: number) => {
    const ms = (pulse: number) =>
      Math.round((line * BEATS_PER_LINE * groove.pulsesPerBeat + pulse) * pulseMs);
    return { startMs: ms(start), endMs: ms(end) };
  };

  const verses = lyrics.map((line, index) => {
    const [phrase = '', chords = ''] = tune[index % tune.length] ?? [];
    const bars = listOf(chords);
    ensure(bars.length * BEATS_PER_BAR === BEATS_PER_LINE, `"${line}" needs two chords`);
    const notes = setToMusic(line, phrase, groove.pulsesPerBeat);
    const words = notes.map(({ text }) => text).join('');
    return { bars, notes, text: asPrinted(written, words), narration: sayText(words) };
  });
  const last = verses.at(-1);
  ensure(last, `${id} has no lyrics`);

  // The band opens with the last line, which gives the child the key and the pace.
  const opening = { bars: last.bars, notes: last.notes.filter(({ start }) => start >= 0) };
  const played = [opening, ...verses];
  const lead = played.flatMap(({ notes }, line) =>
    notes.map((note) => ({ pitch: note.pitch, velocity: LEAD_VELOCITY, ...timed(note, line) })),
  );
  const bars = [...played.flatMap((line) => line.bars), ...last.bars.slice(-1)];

  return activityOf(written, verses, {
    type: 'song',
    music: music(id, [
      { instrument: INSTRUMENTS[written.lead], notes: lead },
      ...accompany(bars, groove, pulseMs),
    ]),
    lines: verses.map(({ notes, narration }, index) => ({
      syllables: notes.map((note) => ({ text: asPrinted(written, note.text), ...timed(note, index + 1) })),
      speech: narration,
    })),
    rounds: roundsOf(written, verses),
  });
}
