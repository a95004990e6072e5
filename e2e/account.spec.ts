import { expect, test } from '@playwright/test';

import { createAdult, createChild, signedOutClient, sql } from '@/tests/support/backend';

import { expireToken, openSettings, signOut, storedText, submitSignIn } from './support/account';
import { button, field, goOffline, goOnline, shown, signIn } from './support/app';

const accountRow = async ({ id }) => (await sql('select * from accounts where id = $1', [id]))[0];

async function createFamily() {
  const adult = await createAdult();
  await createChild(adult, { nickname: 'Florzinha' });
  return adult;
}

async function signInAndSync(page, adult) {
  await signIn(page, adult);
  await expect(shown(page, 'Florzinha').first()).toBeVisible();
}

async function rename(page, name) {
  await openSettings(page);
  await button(page, /Minha conta/).click();
  await field(page, 'Seu nome').fill(name);
  await button(page, 'Salvar nome').click();
  await expect(shown(page, 'Nome salvo.')).toBeVisible();
}

async function expectWiped(page, adult) {
  await expect(page.getByTestId('welcome')).toBeVisible();
  expect(await storedText(page)).not.toMatch(new RegExp(`${adult.id}|${adult.email}|Marta|Florzinha`));
}

test('the name and the password change, and the device stays signed in', async ({ page }) => {
  const adult = await createFamily();
  await signInAndSync(page, adult);
  await rename(page, ' Lúcia ');

  await field(page, 'Senha atual').fill('não é esta');
  await field(page, 'Senha nova').fill('outra-senha-2');
  await button(page, 'Salvar senha nova').click();
  await expect(shown(page, 'Senha incorreta.')).toBeVisible();
  await field(page, 'Senha atual').fill(adult.password);
  await button(page, 'Salvar senha nova').click();
  await expect(shown(page, 'Senha trocada.')).toBeVisible();
  await expect(field(page, 'Senha atual')).toHaveValue('');
  const { error } = await signedOutClient().auth.signInWithPassword({
    email: adult.email,
    password: 'outra-senha-2',
  });
  expect(error).toBeNull();

  await expireToken(page, adult);
  await page.goto('/');
  await expect(shown(page, 'Olá, Lúcia!')).toBeVisible();
  await rename(page, 'Lu');
  await expect.poll(() => accountRow(adult)).toMatchObject({ display_name: 'Lu' });
});

test('signing out warns of unsent work, then leaves nothing, offline too', async ({ page }) => {
  const adult = await createFamily();
  await signInAndSync(page, adult);
  await goOffline(page);
  await expireToken(page, adult);
  await page.reload();
  await rename(page, 'Marta Lúcia');
  await page.goBack();

  await button(page, 'Sair da conta').click();
  await expect(shown(page, 'Há mudanças que ainda não foram enviadas.')).toBeVisible();
  await button(page, 'Cancelar').click();
  expect(await storedText(page)).toContain('Marta Lúcia');
  await button(page, 'Sair da conta').click();
  await button(page, 'Sair e perder as mudanças').click();
  await expectWiped(page, adult);

  await goOnline(page);
  await page.reload();
  await expectWiped(page, adult);
});

test("a session that ended keeps unsent work for its owner, through another adult's visit", async ({
  page,
}) => {
  const [adult, visitor] = await Promise.all([createFamily(), createAdult({ displayName: 'Rui' })]);
  await signInAndSync(page, adult);
  await goOffline(page);
  await rename(page, 'Lúcia');
  await adult.client.auth.signOut({ scope: 'global' });
  await expireToken(page, adult);
  await goOnline(page);
  await page.goto('/');
  await expect(shown(page, 'Entre de novo para continuar.')).toBeVisible();

  await button(page, 'Já tenho conta').click();
  await submitSignIn(page, visitor);
  await expect(shown(page, 'Olá, Rui!')).toBeVisible();
  await expect(shown(page, 'Adicione sua primeira criança')).toBeVisible();
  await signOut(page);
  expect(await accountRow(visitor)).toMatchObject({ display_name: 'Rui' });
  expect(await accountRow(adult)).toMatchObject({ display_name: 'Marta' });

  await button(page, 'Já tenho conta').click();
  await submitSignIn(page, adult);
  await expect.poll(() => accountRow(adult)).toMatchObject({ display_name: 'Lúcia' });
});

test('a deletion request needs the password and a connection, then wipes every device', async ({
  page,
  browser,
}) => {
  const adult = await createFamily();
  const [withToken, withOldToken] = await Promise.all([browser.newPage(), browser.newPage()]);
  for (const device of [withToken, withOldToken, page]) {
    await signInAndSync(device, adult);
    await goOffline(device);
  }

  await openSettings(page);
  await button(page, /Excluir conta e dados/).click();
  await expect(shown(page, /Tudo é apagado em até 30 dias, ou seja, até \d/)).toBeVisible();
  const askWith = async (password) => {
    await field(page, 'Sua senha, para confirmar').fill(password);
    await button(page, 'Excluir tudo').click();
  };
  await askWith(adult.password);
  await expect(shown(page, 'Nada foi pedido')).toBeVisible();
  await goOnline(page);
  await askWith('não é esta');
  await expect(shown(page, 'Senha incorreta.')).toBeVisible();
  expect((await accountRow(adult)).deletion_requested_at).toBeNull();

  await askWith(adult.password);
  await expect(shown(page, 'Pedido recebido.')).toBeVisible();
  await expectWiped(page, adult);
  expect((await accountRow(adult)).deletion_requested_at).not.toBeNull();
  await button(page, 'Já tenho conta').click();
  await submitSignIn(page, adult);
  await expect(shown(page, 'Esta conta está sendo excluída.')).toBeVisible();

  await expireToken(withOldToken, adult);
  for (const device of [withOldToken, withToken]) {
    await goOnline(device);
    await expect(shown(device, 'Os dados dela saíram deste aparelho.')).toBeVisible();
    await expectWiped(device, adult);
    await device.close();
  }
});
