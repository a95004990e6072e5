import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { createAdult, createChild, sql } from '@/tests/support/backend';
import { generatePlan, seedAssessment } from '@/tests/support/history';

import { button, field, openChild, shown, signIn } from './support/app';

test('acceptance 7: a printed score of 120 is rejected, and 90 marks the item done on paper', async ({
  page,
}) => {
  const adult = await createAdult();
  const child = await createChild(adult);
  await seedAssessment(adult, child, { right: { spelling: 1 } });
  const [item] = await generatePlan(adult, child);
  const saved = async () =>
    (await sql('select status, mode, score from plan_items where id = $1', [item.id]))[0];
  await signIn(page, adult);
  await openChild(page, child);
  await page.goto(`/crianca/${child.id}/plano`);
  await button(page, 'Imprimir').tap();
  await expect(page.getByAltText(/para você, com as respostas/)).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Compartilhar').tap();
  const sheet = readFileSync(await (await download).path());
  expect(sheet.equals(readFileSync(`content/media/sheets/${item.activity_id}.pdf`))).toBe(true);

  const refusals = {
    '120': /vai de 0 a 100/,
    '85,5': /número inteiro/,
    '-1': /vai de 0 a 100/,
    '': /Digite a nota/,
  };
  for (const [typed, message] of Object.entries(refusals)) {
    await field(page, 'Nota de 0 a 100').fill(typed);
    await button(page, 'Marcar como feita').tap();
    await expect(shown(page, message)).toBeVisible();
  }
  await expect.poll(saved).toEqual({ status: 'inProgress', mode: null, score: null });

  await field(page, 'Nota de 0 a 100').fill(' 90% ');
  await button(page, 'Marcar como feita').tap();
  await expect(page).toHaveURL(/plano/);
  await expect.poll(saved).toEqual({ status: 'done', mode: 'printed', score: 90 });
});
