import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import configure from '@/app.config';
import { readTestStack, TEST_DIR } from '@/scripts/lib/testStack';

const { publishableKey, secretKey } = readTestStack();

const jwtFor = (role) =>
  `eyJhbGciOiJIUzI1NiJ9.${Buffer.from(JSON.stringify({ role })).toString('base64url')}.signature`;

function textUnder(folder) {
  const root = path.join(TEST_DIR, folder);
  return readdirSync(root, { recursive: true })
    .filter((name) => /\.(js|hbc|html|json|map)$/.test(name))
    .map((name) => readFileSync(path.join(root, name), 'latin1'))
    .join('\n');
}

test.each(['web', 'native/_expo/static/js/android', 'native/_expo/static/js/ios'])(
  '%s holds the publishable key and no secret one',
  (folder) => {
    const text = textUnder(folder);
    const claims = [...text.matchAll(/\.(eyJ[\w-]+)\./g)].map(([, part]) => Buffer.from(part, 'base64url'));

    expect(text.includes(publishableKey)).toBe(true);
    expect(text.includes(secretKey)).toBe(false);
    expect(text.match(/sb_secret_[\w-]{20,}/)?.[0]).toBeUndefined();
    expect(claims.join()).not.toContain('service_role');
  },
);

describe('the key in the settings', () => {
  const buildWith = (key) => () => {
    process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY = key;
    configure({ config: {} });
  };

  test.each(['sb_secret_example', jwtFor('service_role')])('%s stops the build', (key) => {
    expect(buildWith(key)).toThrow(/holds a secret key/);
  });

  test.each(['sb_publishable_example', jwtFor('anon'), ''])('"%s" builds', (key) => {
    expect(buildWith(key)).not.toThrow();
  });
});
