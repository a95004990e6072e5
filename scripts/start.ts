import { existsSync } from 'node:fs';

import { appSettingsFor, hasSupabaseCommand, startLocalSupabase } from './lib/localSupabase';
import { EXPO_ENV, main, run } from './lib/run';

const SETTINGS = ['EXPO_PUBLIC_SUPABASE_URL', 'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY'];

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
  return { ...appSettingsFor(local), EXPO_NO_DOTENV: '1' };
}

main(async () => {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const missing = SETTINGS.filter((name) => !process.env[name]?.trim());
  if (missing.length === 1) throw new Error(`Set ${missing[0]} in .env too, or remove both settings.`);
  const settings = missing.length > 0 ? await localSettings() : {};
  await run(['npx expo start --web', ...process.argv.slice(2)].join(' '), { ...EXPO_ENV, ...settings });
});
