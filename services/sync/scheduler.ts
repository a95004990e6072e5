const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 120_000;

/** Runs `sync`, which tells whether it ended well, one at a time, and again with backoff until it does. */
export function createScheduler(sync: () => Promise<boolean>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** The wait that was asked for: on the timer, or to begin when the running sync ends. */
  let wait = Infinity;
  let failures = 0;
  let isRunning = false;
  let isStopped = false;

  /** Never puts off a sync that was asked for sooner. */
  function syncWithin(ms: number): void {
    if (isStopped || ms >= wait) return;
    wait = ms;
    clearTimeout(timer);
    if (!isRunning) timer = setTimeout(() => void run(), ms);
  }

  async function run(): Promise<void> {
    wait = Infinity;
    isRunning = true;
    failures = (await sync()) ? 0 : failures + 1;
    isRunning = false;

    // Spread out, so that a school's phones do not all come back in the same second.
    const backoff =
      Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - Math.random() / 4);
    const next = Math.min(wait, failures > 0 ? backoff : Infinity);
    wait = Infinity;
    syncWithin(next);
  }

  return {
    syncWithin,
    stop(): void {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
