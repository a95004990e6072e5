import { main } from '../lib/run';
import { publishCatalog } from './publish';

main(async () => {
  const url = process.env.SUPABASE_URL?.trim();
  const secretKey = process.env.SUPABASE_SECRET_KEY?.trim();
  if (!url || !secretKey) {
    throw new Error('Set SUPABASE_URL and SUPABASE_SECRET_KEY to the project that gets the catalog.');
  }
  await publishCatalog({ url, secretKey });
});
