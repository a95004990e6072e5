import type { ClipPlayer, SoundSource } from '@/types/voice.types';

// expo-audio's web player hides the browser's refusal to play, and makes a new element for each clip.
// Safari lets only an element that a tap has started play by itself, so this keeps one.
let onlyElement: HTMLAudioElement | undefined;

const kept = new Map<SoundSource, string>();

export const clipPlayer: ClipPlayer = {
  play: (source, signal, onPosition) =>
    new Promise((resolve) => {
      const audio = (onlyElement ??= new Audio());
      const ticker = onPosition && setInterval(() => onPosition(audio.currentTime * 1000), 50);
      let isOver = false;
      function finish() {
        // A stopped clip's refusal arrives late, when the element already holds the next one.
        if (isOver) return;
        isOver = true;
        clearInterval(ticker);
        signal.removeEventListener('abort', finish);
        audio.pause();
        resolve();
      }
      signal.addEventListener('abort', finish);
      audio.onended = finish;
      audio.onerror = finish;
      audio.src = kept.get(source) ?? String(source);
      audio.play().catch(finish);
    }),

  async keep(sources) {
    const missing = sources.filter((source) => !kept.has(source));
    await Promise.allSettled(
      missing.map(async (source) => {
        const response = await fetch(String(source));
        if (response.ok) kept.set(source, URL.createObjectURL(await response.blob()));
      }),
    );
  },
};
