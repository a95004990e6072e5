const IPV4 = /^(\d+)\.(\d+)\.\d+\.\d+$/;
const IPV6_UNIQUE_LOCAL = /^\[f[cd][0-9a-f]{2}:/;

/** `hostname` comes from the URL parser, which has already normalised case and number bases. */
function networkOf(hostname: string): 'loopback' | 'private' | 'public' {
  if (hostname === 'localhost' || hostname === '[::1]') return 'loopback';
  if (IPV6_UNIQUE_LOCAL.test(hostname)) return 'private';

  const octets = IPV4.exec(hostname);
  if (!octets) return 'public';
  const first = Number(octets[1]);
  const second = Number(octets[2]);
  if (first === 127) return 'loopback';
  const isPrivate =
    first === 10 || (first === 172 && second >= 16 && second <= 31) || (first === 192 && second === 168);
  return isPrivate ? 'private' : 'public';
}

function parseUrl(url: string): URL | null {
  try {
    return new URL(url);
  } catch {
    return null;
  }
}

/** Only https, except on this device itself and, while developing, on a private network. */
export function isAllowedUrl(url: string, isDevelopment: boolean): boolean {
  const parsed = parseUrl(url);
  // The phone's HTTP client parses the text again, and parsers disagree on `\` and `user@host`.
  if (!parsed || parsed.username || parsed.password || url.includes('\\')) return false;
  if (parsed.protocol === 'https:') return true;
  if (parsed.protocol !== 'http:') return false;

  const network = networkOf(parsed.hostname);
  return network === 'loopback' || (network === 'private' && isDevelopment);
}
