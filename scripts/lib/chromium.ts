import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** `CHROMIUM_PATH`, or the system's browser. Undefined leaves Playwright to use its own. */
export function findChromium(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    COMMANDS.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync)
  );
}
