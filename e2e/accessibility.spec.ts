import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { createAdult, createChild } from '@/tests/support/backend';
import { daysAgo, finishItem, generatePlan, seedAssessment } from '@/tests/support/history';

import { signIn } from './support/app';
import { expectAccessible } from './support/axe';
import { createPin } from './support/quiz';
import { keepShot } from './support/shots';

/** Doubles every text but the icons, as a phone's largest setting does, and gives those that no longer fit. */
function cutAtDoubleSize(page) {
  return page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
      .map((text) => ({ text, style: getComputedStyle(text) }))
      // A phone does not enlarge tab labels.
      .filter(
        ({ text, style }) =>
          text.checkVisibility() && !/feather/i.test(style.fontFamily) && !text.closest('[role=tab]'),
      )
      .map(({ text, style }) => ({
        text,
        size: parseFloat(style.fontSize),
        line: parseFloat(style.lineHeight),
      }));
    for (const { text, size, line } of texts)
      Object.assign(text.style, { fontSize: `${2 * size}px`, lineHeight: `${2 * line}px` });
    const scrollsSideways = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return texts
      .filter(({ text }) => {
        const { left, right, bottom } = text.getBoundingClientRect();
        const spills = bottom > text.parentElement.getBoundingClientRect().bottom + 2;
        return spills || ((left < -1 || right > innerWidth + 1) && !scrollsSideways(text));
      })
      .map(({ text }) => text.textContent);
  });
}

/** Opens each of the adult's screens, with data on it. */
async function visitEveryScreen(page, check) {
  async function visit(paths) {
    for (const [name, path] of Object.entries(paths)) {
      await page.goto(path, { waitUntil: 'networkidle' });
      await page.getByRole('heading').first().waitFor();
      await check(name);
    }
  }
  await visit({
    welcome: '/',
    signUp: '/cadastro',
    signIn: '/entrar',
    recover: '/recuperar-senha',
    privacy: '/sobre/privacy',
  });

  const adult = await createAdult({ role: 'teacher' });
  const group = { id: randomUUID(), owner_id: adult.id, name: '1º ano B', school_year: 'y1' };
  await adult.client.from('class_groups').insert(group).throwOnError();
  await createChild(adult, { nickname: 'Maria Eduarda Conceição', class_id: group.id });
  const child = await createChild(adult, { class_id: group.id });
  await seedAssessment(adult, child, { others: 2, completedAt: daysAgo(70) });
  await seedAssessment(adult, child, { right: { spelling: 2, decoding: 4, letters: 6 }, form: 'B' });
  const [done, item] = await generatePlan(adult, child);
  await finishItem(adult, done, 90);
  await signIn(page, adult);
  await page.getByTestId(`child-${child.id}`).waitFor();

  const about = `/crianca/${child.id}`;
  await visit({ newPin: '/ajustes/pin' });
  await page.reload();
  await createPin(page);
  await page.getByText('PIN salvo').waitFor();
  await visit({
    home: '/',
    childForm: '/dados-da-crianca',
    overview: about,
    report: `${about}/relatorio`,
    plan: `${about}/plano`,
    progress: `${about}/progresso`,
    activitySetup: `${about}/atividade/${item.id}`,
    printable: `${about}/folha/${item.id}`,
    classes: '/turmas',
    classForm: '/dados-da-turma',
    classDetail: `/turma/${group.id}`,
    settings: '/ajustes',
    account: '/ajustes/conta',
    voice: '/ajustes/voz',
    deletion: '/ajustes/excluir-conta',
    diagnosticSetup: `${about}/diagnostico`,
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on an adult's screens, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await visitEveryScreen(page, (name) => expectAccessible(page, `${colorScheme}-${name}`));
  });
}

test("an adult's screens hold at 200% text and 320 wide", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await visitEveryScreen(page, async (name) => {
    expect.soft(await cutAtDoubleSize(page), name).toEqual([]);
    await keepShot(page, `screens/large-${name}`);
  });
});
