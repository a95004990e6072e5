import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { startTestStack } from './lib/testStack';

const TYPES_FILE = 'supabase/functions/_shared/database.types.ts';
/** Run through npx: as a dependency it would shadow the `supabase` command on PATH. */
const STOCK_CLI = 'supabase@3.5.0';

const { dbUrl } = startTestStack();
const types = execFileSync(
  'npx',
  [
    '--yes',
    STOCK_CLI,
    'gen',
    'types',
    '--lang',
    'typescript',
    '--schema',
    'public',
    '--db-url',
    `${dbUrl}?sslmode=disable`,
  ],
  // Away from the project, whose config.toml it has no need to read.
  { encoding: 'utf8', cwd: tmpdir() },
);
// The Docker-free emulator keeps a helper of its own in the public schema.
const ownTypes = types.replace(/"?_local_\w+"?:\s*\{\s*Args:\s*\{[^}]*\}[^}]*\}[,;]?/g, '');
writeFileSync(TYPES_FILE, `// Generated from the migrations by \`npm run db:types\`.\n\n${ownTypes}`);
execFileSync('npx', ['prettier', '--write', TYPES_FILE], { stdio: 'inherit' });
