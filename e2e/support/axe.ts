import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { keepShot } from './shots';

export async function expectAccessible(page, name) {
  await keepShot(page, `screens/${name}`);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      name,
    )
    .toEqual([]);
}
