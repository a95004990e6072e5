import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { button, field } from './app';

export async function submitSignIn(page, { email, password }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Senha').fill(password);
  await button(page, 'Entrar').click();
}

export async function fillSignUp(page, { name = 'Marta', email, password }) {
  await field(page, 'Seu nome').fill(name);
  await field(page, 'E-mail').fill(email);
  await field(page, 'Senha').fill(password);
  await page.getByRole('checkbox').check();
}

async function lastMailTo(mailLog, email) {
  if (mailLog.startsWith('http')) {
    const { messages } = await (await fetch(`${mailLog}/api/v1/search?query=to:${email}`)).json();
    return messages[0]?.Snippet;
  }
  return readFileSync(mailLog, 'utf8').split(`To: ${email}`).slice(1).at(-1);
}

export async function codeSentTo({ mailLog }, email) {
  const read = async () => (await lastMailTo(mailLog, email))?.match(/: (\d{6})\b/)?.[1];
  await expect.poll(read).toBeDefined();
  return read();
}

/** Every key and value that the browser holds for the app. */
export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

export function expireToken(page, adult) {
  return page.evaluate((key) => {
    localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), expires_at: 1 }));
  }, `lj:${adult.id}:session`);
}

export const openSettings = (page) => page.getByRole('tab', { name: 'Ajustes' }).click();

/** From a tab, with nothing left to send. */
export async function signOut(page) {
  await openSettings(page);
  await button(page, 'Sair da conta').click();
  await button(page, 'Sair').click();
  await expect(page.getByTestId('welcome')).toBeVisible();
}
