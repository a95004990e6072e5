import * as PhoneSpeech from 'expo-speech';

import { createAudioPlayer, endClip, player } from '@/tests/support/phoneAudio';

import { createSpeaker } from './audio.service';
import { findPhoneVoice } from './voice.service';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
  VoiceQuality: { Enhanced: 'Enhanced' },
}));

const URIS = { a: 'file:///a.mp3', b: 'file:///b.mp3', c: 'file:///c.mp3' };
const [a, b, c] = Object.keys(URIS).map((clip) => ({ clip, text: 'BOLA' }));
const played = () => player.replace.mock.calls.flat();

beforeEach(() => {
  jest.useFakeTimers();
  player.replace.mockClear();
});

test('a new line stops the one under way, on the one player', async () => {
  const leaving = createSpeaker({ kind: 'clips' }, URIS);
  const first = leaving.speak([a, b]);
  const second = createSpeaker({ kind: 'clips' }, URIS).speak([c]);
  leaving.stop();
  expect(await first).toBe(false);
  endClip();
  expect(await second).toBe(true);
  expect(played()).toEqual([URIS.a, URIS.c]);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test("the phone's voice is asked for by id, and a clip plays if it stays silent", async () => {
  const said = createSpeaker({ kind: 'phone', id: 'pt-br-local' }, URIS).speak([a]);
  expect(PhoneSpeech.speak).toHaveBeenCalledWith('bola', expect.objectContaining({ voice: 'pt-br-local' }));
  await jest.advanceTimersByTimeAsync(4000);
  endClip();
  expect(await said).toBe(true);
  expect(played()).toEqual([URIS.a]);
});

test('only an offline Brazilian voice is offered, and a listing that hangs gives none', async () => {
  PhoneSpeech.getAvailableVoicesAsync.mockResolvedValueOnce([
    { identifier: 'pt-pt-local', language: 'pt-PT' },
    { identifier: 'pt-br-network', language: 'pt-BR', quality: 'Enhanced' },
    { identifier: 'luciana', language: 'pt_BR' },
  ]);
  expect(await findPhoneVoice()).toBe('luciana');

  PhoneSpeech.getAvailableVoicesAsync.mockReturnValueOnce(new Promise(() => {}));
  const listing = findPhoneVoice();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await listing).toBeNull();
});
