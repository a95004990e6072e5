import { decodingEarly } from './decodingEarly';
import { decodingLater } from './decodingLater';
import { lettersEarly } from './lettersEarly';
import { lettersLater } from './lettersLater';
import { phonologicalEarly } from './phonologicalEarly';
import { phonologicalLater } from './phonologicalLater';
import { spellingEarly } from './spellingEarly';
import { spellingLater } from './spellingLater';
import { writingEarly } from './writingEarly';
import { writingLater } from './writingLater';

export const games = [
  phonologicalEarly,
  phonologicalLater,
  lettersEarly,
  lettersLater,
  decodingEarly,
  decodingLater,
  spellingEarly,
  spellingLater,
  writingEarly,
  writingLater,
].flat();
