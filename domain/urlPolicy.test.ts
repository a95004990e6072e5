import fc from 'fast-check';

import { isAllowedUrl } from './urlPolicy';

const verdicts = (url) => ({ release: isAllowedUrl(url, false), development: isAllowedUrl(url, true) });

test.each([
  'https://project.example/rest/v1/children',
  'HTTPS://PROJECT.EXAMPLE',
  'http://localhost:54321',
  'http://LOCALHOST',
  'http://127.0.0.1:54321/a',
  'http://127.8.9.10',
  'http://[::1]:54321',
])('%s is always allowed', (url) => {
  expect(verdicts(url)).toEqual({ release: true, development: true });
});

test.each([
  'http://10.0.2.2:54321',
  'http://172.16.0.1',
  'http://172.31.255.255',
  'http://192.168.0.14',
  'http://[fd12::1]',
])('%s is allowed only in development', (url) => {
  expect(verdicts(url)).toEqual({ release: false, development: true });
});

test.each([
  'http://project.example',
  'http://localhost.example',
  'http://127.0.0.1.example',
  'http://192.168.0.1.example',
  'http://localhost@project.example',
  'http://localhost\\@project.example',
  'http://project.example/https://localhost',
  'http://project.example#@localhost',
  'https://user:secret@project.example',
  'http://172.15.0.1',
  'http://172.32.0.1',
  'http://192.169.0.1',
  'http://010.0.0.1',
  'http://[fd::1]',
  'ws://localhost',
  'ftp://project.example',
  'file:///sheet.pdf',
  'data:text/plain,a',
  '//project.example',
  'project.example',
  '',
])('"%s" is always refused', (url) => {
  expect(verdicts(url)).toEqual({ release: false, development: false });
});

test('no domain name gets cleartext by starting like a local address', () => {
  const prefix = fc.constantFrom('localhost.', 'localhost:80@', '127.0.0.1.', '10.0.0.1.', '10.', '');
  fc.assert(
    fc.property(prefix, fc.domain(), (start, domain) => !isAllowedUrl(`http://${start}${domain}`, true)),
    { seed: 26 },
  );
});
