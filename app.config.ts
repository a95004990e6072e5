import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

function isSecretKey(key: string): boolean {
  const claims = Buffer.from(key.split('.')[1] ?? '', 'base64url').toString();
  return key.includes('sb_secret_') || claims.includes('service_role');
}

/** Android's default of 6 MB would call the disk full at about a hundred children. */
function withRoomForRecords(config: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '100' }] };
  });
}

/** The configuration is app.json's. This adds what JSON cannot say, and stops a build that would publish the wrong key. */
export default function configure({ config }: ConfigContext): ConfigContext['config'] {
  if (isSecretKey(process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY ?? '')) {
    throw new Error(
      'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY holds a secret key, which anyone could read from the app. Use the publishable (or anon) key.',
    );
  }
  return withRoomForRecords(config as ExpoConfig);
}
