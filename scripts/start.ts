import { existsSync } from 'node:fs';

import { lanNetwork } from 'lan-network';

import { isAllowedUrl } from '@/domain/urlPolicy';

import { appSettingsFor, hasSupabaseCommand, isEmulator, startLocalSupabase } from './lib/localSupabase';
import { EXPO_ENV, main, run } from './lib/run';

const SETTINGS = ['EXPO_PUBLIC_SUPABASE_URL', 'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY'];

/** The local Supabase at the address that Expo puts in its QR code. The emulator listens on loopback alone. */
async function urlForPhones(localUrl: string): Promise<string> {
  if (isEmulator()) return '';
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME?.trim() || (await lanNetwork()).address;
  const url = `http://${host}:${new URL(localUrl).port}`;
  const isOnPrivateNetwork = isAllowedUrl(url, true) && !isAllowedUrl(url, false);
  return isOnPrivateNetwork ? url : '';
}

async function localSettings() {
  if (!hasSupabaseCommand()) {
    throw new Error(
      `Set ${SETTINGS.join(' and ')} in .env (see .env.example),\nor install the Supabase CLI to use a local project. Then run npm start again.`,
    );
  }
  console.log('No settings in .env: starting the local Supabase…');
  const local = startLocalSupabase();
  const { publishCatalog } = await import('./catalog/publish');
  await publishCatalog({ url: local.url, secretKey: local.secretKey });
  const phoneUrl = await urlForPhones(local.url);
  if (!phoneUrl) {
    console.log(
      `Only the browser can reach this Supabase. For a phone, set ${SETTINGS.join(' and ')} in .env.`,
    );
  }
  return { ...appSettingsFor(local), EXPO_PUBLIC_SUPABASE_PHONE_URL: phoneUrl, EXPO_NO_DOTENV: '1' };
}

main(async () => {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const missing = SETTINGS.filter((name) => !process.env[name]?.trim());
  if (missing.length === 1) throw new Error(`Set ${missing[0]} in .env too, or remove both settings.`);
  const settings = missing.length > 0 ? await localSettings() : {};
  await run(['npx expo start --web', ...process.argv.slice(2)].join(' '), { ...EXPO_ENV, ...settings });
});
