/** Set by `npm start` alone: on a phone, the local Supabase's loopback address would be the phone itself. */
const phoneUrl = process.env.EXPO_OS !== 'web' && process.env.EXPO_PUBLIC_SUPABASE_PHONE_URL;

/** Expo inlines these when it bundles, which needs each name written out in full. */
export const settings = {
  supabaseUrl: (phoneUrl || process.env.EXPO_PUBLIC_SUPABASE_URL || '').trim(),
  supabaseKey: (process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY ?? '').trim(),
};
