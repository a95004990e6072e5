import { isAllowedUrl } from '@/domain/urlPolicy';

import { sendUncached } from './transport/send';

const TIME_LIMIT_MS = 15_000;

export class InsecureUrlError extends Error {
  override name = 'InsecureUrlError';
}

export function isSecureUrl(url: string): boolean {
  return isAllowedUrl(url, process.env.NODE_ENV === 'development');
}

export function urlOf(input: RequestInfo | URL): string {
  return typeof input === 'object' && 'url' in input ? input.url : String(input);
}

export function guardFetch(send: typeof fetch): typeof fetch {
  return async (input, init) => {
    const url = urlOf(input);
    if (!isSecureUrl(url)) throw new InsecureUrlError(`Refused an address that is not https: ${url}`);

    const timeLimit = AbortSignal.timeout(TIME_LIMIT_MS);
    return send(input, {
      ...init,
      signal: init?.signal ? AbortSignal.any([init.signal, timeLimit]) : timeLimit,
      // A redirect would reach an address that was never checked.
      redirect: 'error',
    });
  };
}

/** The one gate for every request and download. Its time limit covers reading the body too. */
export const guardedFetch = guardFetch(sendUncached);
