import type { ConfigContext } from 'expo/config';

function isSecretKey(key: string): boolean {
  const claims = Buffer.from(key.split('.')[1] ?? '', 'base64url').toString();
  return key.includes('sb_secret_') || claims.includes('service_role');
}

/** The configuration is app.json's. This only stops a build that would publish the wrong key. */
export default function configure({ config }: ConfigContext): ConfigContext['config'] {
  if (isSecretKey(process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY ?? '')) {
    throw new Error(
      'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY holds a secret key, which anyone could read from the app. Use the publishable (or anon) key.',
    );
  }
  return config;
}
