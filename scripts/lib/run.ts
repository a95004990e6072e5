import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command line with this terminal, and rejects if it fails. */
export async function run(command: string, env: Record<string, string> = {}): Promise<void> {
  const child = spawn(command, { shell: true, stdio: 'inherit', env: { ...process.env, ...env } });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`Failed: ${command}`);
}

/** A script's entry point: a failure prints its message alone and sets the exit code. */
export function main(script: () => Promise<void>): void {
  script().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}

/** Expo's CLI needs neither an account nor its servers here. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
