import { createClient } from '@supabase/supabase-js';

import { createAccountClient, createVisitorClient } from './supabase/clients';
import { guardedFetch, guardFetch, InsecureUrlError } from './transport.service';

const PROJECT = 'https://project.example';
const answering = (status = 200) => jest.fn(async () => Response.json([], { status }));

afterEach(() => jest.restoreAllMocks());

describe('the gate', () => {
  test.each([
    'http://project.example/a.mp3',
    'http://192.168.0.14/a.mp3',
    new URL('http://project.example'),
    new Request('http://project.example'),
  ])('refuses %s before anything is sent', async (input) => {
    const send = answering();
    await expect(guardFetch(send)(input)).rejects.toThrow(InsecureUrlError);
    expect(send).not.toHaveBeenCalled();
  });

  test('follows no redirect and leaves nothing in the HTTP cache', async () => {
    const send = jest.spyOn(globalThis, 'fetch').mockImplementation(answering());
    await guardedFetch(PROJECT, { headers: { apikey: 'key' } });
    const [, init] = send.mock.calls[0];
    expect(init.redirect).toBe('error');
    expect(Object.fromEntries(init.headers)).toEqual({ apikey: 'key', 'cache-control': 'no-store' });
  });

  test.each(['timeLimit', 'caller'])('a request is cancelled by its %s', async (cause) => {
    const causes = { timeLimit: new AbortController(), caller: new AbortController() };
    const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(causes.timeLimit.signal);
    const send = answering();
    await guardFetch(send)(PROJECT, { signal: causes.caller.signal });
    const [, { signal }] = send.mock.calls[0];

    expect(timeout).toHaveBeenCalledWith(15_000);
    expect(signal.aborted).toBe(false);
    causes[cause].abort();
    expect(signal.aborted).toBe(true);
  });
});

describe('the clients', () => {
  // The SDK logs each failed request.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  function accountClient(fetch, stored = new Map()) {
    const storage = {
      getItem: (key) => stored.get(key) ?? null,
      setItem: (key, value) => void stored.set(key, value),
      removeItem: (key) => void stored.delete(key),
    };
    return createAccountClient({
      createClient,
      url: PROJECT,
      key: 'key',
      fetch,
      storage,
      storageKey: 'session',
    });
  }

  test('a password is never sent to a cleartext project', async () => {
    const fetch = answering();
    const visitor = createVisitorClient({ createClient, url: 'http://project.example', key: 'key', fetch });
    const { error } = await visitor.auth.signInWithPassword({
      email: 'ana@example.com',
      password: 'segredo',
    });
    expect(error.message).toMatch(/not https/);
    expect(fetch).not.toHaveBeenCalled();
  });

  test("nothing is read, written or invoked without the account's token", async () => {
    const fetch = answering();
    const client = accountClient(fetch);
    const results = await Promise.all([
      client.from('children').select().retry(false),
      client.from('children').upsert({ nickname: 'Bia' }),
      client.functions.invoke('generate-plan'),
    ]);
    await client.auth.dispose();
    expect(results.map(({ data, error }) => [data, !!error])).toEqual(Array(3).fill([null, true]));
    expect(fetch).not.toHaveBeenCalled();
  });

  test.each([
    [408, true],
    [429, true],
    [503, true],
    [400, false],
  ])('after a refresh answered %i, the expired session is kept: %s', async (status, isKept) => {
    jest.useFakeTimers();
    const session = { access_token: 'old', refresh_token: 'refresh', expires_at: 1, user: { id: 'ana' } };
    const stored = new Map([['session', JSON.stringify(session)]]);
    const fetch = answering(status);
    const client = accountClient(fetch, stored);
    await jest.advanceTimersByTimeAsync(60_000);
    await client.auth.dispose();
    jest.useRealTimers();
    expect(fetch).toHaveBeenCalled();
    expect(stored.has('session')).toBe(isKept);
  });
});
