import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

// The PIN keeps a child in child mode. No hash makes four digits hard to guess; the password guards the account.
const digest = (salt: string, pin: string) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);

export async function hashPin(pin: string): Promise<string> {
  const salt = randomUUID();
  return `${salt}:${await digest(salt, pin)}`;
}

export async function matchesPin(pin: string, pinHash: string): Promise<boolean> {
  const [salt = '', expected] = pinHash.split(':');
  return (await digest(salt, pin)) === expected;
}
