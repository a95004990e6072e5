import { appSettingsFor } from './lib/localSupabase';
import { EXPO_ENV, main, run } from './lib/run';
import { readTestStack, TEST_DIR } from './lib/testStack';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

main(async () => {
  const stack = readTestStack();
  const target = process.argv.includes('--native')
    ? `-p android -p ios ${bytecode} --output-dir "${TEST_DIR}/native"`
    : `-p web --output-dir "${TEST_DIR}/web"`;
  // The secret key is in the environment on purpose: the release tests show that it stays out of the bundles.
  await run(`npx expo export ${target}`, {
    ...EXPO_ENV,
    ...appSettingsFor(stack),
    EXPO_NO_DOTENV: '1',
    SUPABASE_SECRET_KEY: stack.secretKey,
  });
});
