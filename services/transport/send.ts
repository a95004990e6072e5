/** Both phones' HTTP clients keep answers in a disk cache, which deleting a child would not reach. */
export const sendUncached: typeof fetch = (input, init) => {
  const headers = new Headers(init?.headers);
  headers.set('Cache-Control', 'no-store');
  return fetch(input, { ...init, headers });
};
