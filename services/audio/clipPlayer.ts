import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { ClipPlayer } from '@/types/voice.types';

const POSITION_EVERY_MS = 50;
/** A player that reports nothing for this long was interrupted, as by a phone call. */
const SILENCE_LIMIT_MS = 5000;

/** Android stalls after a few dozen players, so there is only ever one. */
let onlyPlayer: AudioPlayer | undefined;

function openPlayer(): AudioPlayer {
  void setAudioModeAsync({ playsInSilentMode: true });
  // iOS would end the audio session just after each clip, cutting off a voice that had started by then.
  return createAudioPlayer(null, { updateInterval: POSITION_EVERY_MS, keepAudioSessionActive: true });
}

export const clipPlayer: ClipPlayer = {
  play: (source, signal, onPosition) =>
    new Promise((resolve) => {
      const player = (onlyPlayer ??= openPlayer());
      let watchdog = setTimeout(finish, SILENCE_LIMIT_MS);
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.didJustFinish || status.error) return finish();
        clearTimeout(watchdog);
        watchdog = setTimeout(finish, SILENCE_LIMIT_MS);
        if (status.playing) onPosition?.(status.currentTime * 1000);
      });
      function finish() {
        clearTimeout(watchdog);
        subscription.remove();
        signal.removeEventListener('abort', finish);
        player.pause();
        resolve();
      }
      signal.addEventListener('abort', finish);
      player.replace(source);
      player.play();
    }),

  // They are installed with the app.
  keep: () => Promise.resolve(),
};
