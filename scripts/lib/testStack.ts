import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { isEmulator, type LocalSupabase, runSupabase, startLocalSupabase } from './localSupabase';

// Tests get a Supabase of their own, on other ports, so a developer's local data is left alone.

const DEVELOPMENT_PORT = 54321;
const TEST_PORT = Number(process.env.TEST_PORT ?? 54421);

export const TEST_DIR = path.resolve('.cache', `test-${TEST_PORT}`);
/** Below the range that the system hands out to outgoing connections. */
export const WEB_PORT = TEST_PORT - 40000;

const STACK_FILE = path.join(TEST_DIR, 'stack.json');

export function readTestStack(): LocalSupabase & { migrations: string[] } {
  if (!existsSync(STACK_FILE)) throw new Error('No test Supabase is running. Run: npm run test:stack');
  return JSON.parse(readFileSync(STACK_FILE, 'utf8'));
}

/** The stock CLI reads its ports from config.toml; the Docker-free emulator takes a flag. */
function stackFlags(): string[] {
  return ['--workdir', TEST_DIR, ...(isEmulator() ? ['--port', String(TEST_PORT)] : [])];
}

function copyProjectOntoTestPorts(): void {
  const copy = path.join(TEST_DIR, 'supabase');
  rmSync(copy, { recursive: true, force: true });
  cpSync('supabase', copy, { recursive: true });
  const config = readFileSync('supabase/config.toml', 'utf8')
    .replace(/^project_id = "(.*)"/m, `project_id = "$1-test-${TEST_PORT}"`)
    .replace(/(enable_confirmations =) .*/, `$1 ${!!process.env.TEST_CONFIRM_EMAIL}`)
    .replace(/port = (5432\d)/g, (_, port) => `port = ${Number(port) - DEVELOPMENT_PORT + TEST_PORT}`);
  writeFileSync(path.join(copy, 'config.toml'), config);
}

function hashMigrations(): string[] {
  return readdirSync('supabase/migrations')
    .sort()
    .map((name) =>
      createHash('sha1')
        .update(readFileSync(`supabase/migrations/${name}`))
        .digest('hex'),
    );
}

/** Keeps the published catalog between runs, unless a migration that was applied has changed. */
export function startTestStack({ reset = false } = {}): LocalSupabase {
  const migrations = hashMigrations();
  const isCurrent =
    existsSync(STACK_FILE) && readTestStack().migrations.every((hash, index) => hash === migrations[index]);
  copyProjectOntoTestPorts();
  const stack = startLocalSupabase(stackFlags(), { reset: reset || !isCurrent });
  writeFileSync(STACK_FILE, JSON.stringify({ ...stack, migrations }));
  return stack;
}

export function stopTestStack(): void {
  runSupabase('stop', ...stackFlags());
}
