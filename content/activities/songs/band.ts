import type { Note, Part } from '../../music';
import { semitonesOf } from './melody';

/** General MIDI programs. */
export const INSTRUMENTS = {
  piano: 0,
  vibraphone: 11,
  marimba: 12,
  accordion: 21,
  guitar: 24,
  bass: 32,
  trumpet: 56,
  clarinet: 71,
  flute: 73,
} as const;

const DRUMS = { kick: 36, rim: 37, snare: 38, tambourine: 54, conga: 64, shaker: 70, triangle: 80 };

/** What the band plays in a bar of two beats. Each list holds the pulses on which it strikes. */
interface Groove {
  pulsesPerBeat: number;
  harmony: number;
  bass: number[];
  chords: number[];
  drums: [drum: number, pulses: number[]][];
}

export const GROOVES = {
  marcha: {
    pulsesPerBeat: 2,
    harmony: INSTRUMENTS.piano,
    bass: [0, 2],
    chords: [1, 3],
    drums: [
      [DRUMS.kick, [0, 2]],
      [DRUMS.snare, [1, 3, 3.5]],
    ],
  },
  baiao: {
    pulsesPerBeat: 2,
    harmony: INSTRUMENTS.guitar,
    bass: [0, 1.5],
    chords: [0, 1.5, 3],
    drums: [
      [DRUMS.kick, [0, 1.5]],
      [DRUMS.triangle, [0, 0.5, 1, 2, 2.5, 3]],
    ],
  },
  xote: {
    pulsesPerBeat: 2,
    harmony: INSTRUMENTS.guitar,
    bass: [0, 2, 3],
    chords: [1, 3],
    drums: [
      [DRUMS.kick, [0, 2, 3]],
      [DRUMS.triangle, [0, 1, 2, 3]],
    ],
  },
  roda: {
    pulsesPerBeat: 2,
    harmony: INSTRUMENTS.guitar,
    bass: [0, 2],
    chords: [0.5, 1.5, 3],
    drums: [
      [DRUMS.conga, [0, 2]],
      [DRUMS.tambourine, [1, 3]],
    ],
  },
  valsinha: {
    pulsesPerBeat: 3,
    harmony: INSTRUMENTS.piano,
    bass: [0, 3],
    chords: [1, 2, 4, 5],
    drums: [
      [DRUMS.rim, [0, 3]],
      [DRUMS.shaker, [1, 2, 4, 5]],
    ],
  },
  acalanto: { pulsesPerBeat: 3, harmony: INSTRUMENTS.guitar, bass: [0, 3], chords: [1, 4], drums: [] },
} satisfies Record<string, Groove>;

export const BEATS_PER_BAR = 2;
const LOWEST = { bass: 36, chord: 52 };

/** Root, third and fifth of "G" or "Em", in semitones above C. */
function triadOf(chord: string): [number, number, number] {
  const root = semitonesOf(chord);
  return [root, root + (chord.endsWith('m') ? 3 : 4), root + 7];
}

/** Keeps a part within one octave, so that chords change by small steps and stay under the tune. */
const from = (lowest: number, semitones: number) => lowest + ((semitones + 120 - lowest) % 12);

/** Bass, chords and percussion for one chord to a bar. The last bar is a single closing stroke. */
export function accompany(bars: string[], groove: Groove, pulseMs: number): Part[] {
  const barPulses = BEATS_PER_BAR * groove.pulsesPerBeat;

  function play(
    pulses: number[],
    velocity: number,
    pitchesOf: (chord: string, stroke: number) => number[],
  ): Note[] {
    return bars.flatMap((chord, bar) => {
      const strokes = bar === bars.length - 1 ? [0] : pulses;
      const ms = (pulse = barPulses) => Math.round((bar * barPulses + pulse) * pulseMs);
      return strokes.flatMap((pulse, stroke) =>
        pitchesOf(chord, stroke).map((pitch) => ({
          pitch,
          velocity,
          startMs: ms(pulse),
          endMs: ms(strokes[stroke + 1]),
        })),
      );
    });
  }

  const bass = play(groove.bass, 76, (chord, stroke) => [
    from(LOWEST.bass, triadOf(chord)[stroke % 2 ? 2 : 0]),
  ]);
  const chords = play(groove.chords, 54, (chord) => triadOf(chord).map((tone) => from(LOWEST.chord, tone)));
  return [
    { instrument: INSTRUMENTS.bass, notes: bass },
    { instrument: groove.harmony, notes: chords },
    { instrument: 'drums', notes: groove.drums.flatMap(([drum, pulses]) => play(pulses, 52, () => [drum])) },
  ];
}
