// expo-audio's player, from its types: Jest has no native one.
const listeners = new Set<any>();

export const player = {
  replace: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  addListener(_event, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export const createAudioPlayer = jest.fn(() => player);
export const setAudioModeAsync = jest.fn();
export const endClip = () => [...listeners].forEach((listener) => listener({ didJustFinish: true }));
