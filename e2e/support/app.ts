import { expect } from '@playwright/test';

import { stack } from '@/tests/support/backend';

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens further down the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function signIn(page, adult) {
  await page.goto('/entrar');
  await field(page, 'E-mail').fill(adult.email);
  await field(page, 'Senha').fill(adult.password);
  await button(page, 'Entrar').click();
  await expect(page.getByTestId('home')).toBeVisible();
}

export async function openChild(page, child) {
  await page.getByTestId(`child-${child.id}`).click();
  await expect(page.getByTestId('child-overview')).toBeVisible();
}

/** Cuts Supabase off but keeps the app's own files, which a phone has installed. */
export async function goOffline(page) {
  await page.context().route(`${stack.url}/**`, (route) => route.abort('internetdisconnected'));
}

export async function goOnline(page) {
  await page.context().unroute(`${stack.url}/**`);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}
