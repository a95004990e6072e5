/** A sync writes many keys in a row. */
const BURST_MS = 50;

export async function inOneTabAtATime<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request(name, task);
}

export function watchOtherTabs(keyPrefix: string, onWrite: () => void): { remove(): void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const listener = ({ key }: StorageEvent) => {
    if (!key?.startsWith(keyPrefix)) return;
    clearTimeout(timer);
    timer = setTimeout(onWrite, BURST_MS);
  };
  window.addEventListener('storage', listener);
  return {
    remove() {
      clearTimeout(timer);
      window.removeEventListener('storage', listener);
    },
  };
}
