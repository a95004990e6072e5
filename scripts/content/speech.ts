import type { Speech } from '@/types/question.types';

export function isSpeech(value: unknown): value is Speech {
  return typeof value === 'object' && value !== null && 'clip' in value;
}
