test.each([
  ['http://192.168.0.14:54321', 'http://192.168.0.14:54321'],
  ['', 'http://127.0.0.1:54321'],
])('given "%s" as the address for phones, a phone uses %s', (phoneUrl, used) => {
  process.env.EXPO_PUBLIC_SUPABASE_URL = ' http://127.0.0.1:54321 ';
  process.env.EXPO_PUBLIC_SUPABASE_PHONE_URL = phoneUrl;
  jest.resetModules();
  expect(require('./settings').settings.supabaseUrl).toBe(used);
});
