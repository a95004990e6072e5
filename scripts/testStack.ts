import { main } from './lib/run';
import { startTestStack } from './lib/testStack';

main(async () => {
  const { url, secretKey } = startTestStack({ reset: process.argv.includes('--reset') });
  const { publishCatalog } = await import('./catalog/publish');
  await publishCatalog({ url, secretKey, disposable: true, rowsOnly: process.argv.includes('--rows-only') });
});
