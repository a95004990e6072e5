/** Keeps answers out of the browser's cache, which deleting a child would not reach. */
export const sendUncached: typeof fetch = (input, init) => fetch(input, { ...init, cache: 'no-store' });
