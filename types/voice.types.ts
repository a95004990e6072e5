import type { voice } from '@/locales/pt-BR/voice';

export type VoiceKind = keyof typeof voice.kinds;

export type Voice = { kind: 'phone'; id: string } | { kind: 'clips' } | { kind: 'adult' };

/** A line that the app itself says, such as how to answer. */
export type Cue = keyof typeof voice.cues;

/** A local address, or a bundled asset's id. */
export type SoundSource = string | number;

export interface ClipPlayer {
  /** Settles when the clip ends, fails or is stopped by `signal`. Never rejects. */
  play(source: SoundSource, signal: AbortSignal, onPosition?: (ms: number) => void): Promise<void>;
  /** Keeps bundled clips playable with no network. */
  keep(sources: SoundSource[]): Promise<void>;
}
