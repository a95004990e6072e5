import { main, run } from '@/scripts/lib/run';

// npm run test:faults [-- first [last]]. One seed alone also prints its steps.
main(async () => {
  const seeds = process.argv.slice(2).map(Number);
  const [first = 1, last = seeds.length > 0 ? first : 1000] = seeds;
  if (!seeds.every(Number.isInteger) || last < first)
    throw new Error('Usage: npm run test:faults [-- first-seed [last-seed]]');
  await run('npm run -s test:stack -- --rows-only');
  // It reads the stack's address as it loads.
  const { runSchedules } = await import('./runSchedules');

  const { failures, counts } = await runSchedules(first, last, ({ seed, problems, log }) => {
    if (first === last) console.log(log.join('\n'));
    if (problems.length > 0) console.log(`Seed ${seed} failed:\n  ${problems.slice(0, 5).join('\n  ')}`);
    if (seed % 100 === 0) console.log(`Seed ${seed} of ${last}`);
  });
  console.log(counts);
  if (failures.length > 0)
    throw new Error(`${failures.length} failed. See one with: npm run test:faults -- ${failures[0].seed}`);
  console.log(`All ${last - first + 1} schedules ended with both phones and the server equal.`);
});
