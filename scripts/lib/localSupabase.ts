import { execFileSync, spawnSync } from 'node:child_process';

export interface LocalSupabase {
  url: string;
  publishableKey: string;
  secretKey: string;
  dbUrl: string;
  /** Where sent mail can be read: a log file, or the address of the stock CLI's Mailpit. */
  mailLog: string;
}

type Status = Record<'API_URL' | 'PUBLISHABLE_KEY' | 'SECRET_KEY' | 'DB_URL', string> & {
  MAILPIT_URL?: string;
};

export function hasSupabaseCommand(): boolean {
  return !spawnSync('supabase', ['--help']).error;
}

export function runSupabase(...args: string[]): string {
  return execFileSync('supabase', args, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

/** Whether `supabase` is the Docker-free emulator rather than the stock CLI. */
export const isEmulator = () => runSupabase('--help').includes('--port');

/** Starts the local Supabase that `flags` name, with every migration applied. */
export function startLocalSupabase(flags: string[] = [], { reset = false } = {}): LocalSupabase {
  const banner = runSupabase('start', ...flags);
  runSupabase(...(reset ? ['db', 'reset'] : ['migration', 'up']), ...flags);
  const status: Status = JSON.parse(runSupabase('status', '-o', 'json', ...flags));
  return {
    url: status.API_URL,
    publishableKey: status.PUBLISHABLE_KEY,
    secretKey: status.SECRET_KEY,
    dbUrl: status.DB_URL,
    mailLog: status.MAILPIT_URL ?? /sent mail.*: (.+)/.exec(banner)?.[1] ?? '',
  };
}

export function appSettingsFor({ url, publishableKey }: Pick<LocalSupabase, 'url' | 'publishableKey'>) {
  return { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: publishableKey };
}
