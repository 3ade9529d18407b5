import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** For values that could be guessed from a plain hash, such as short codes and addresses. */
export function computeHmac(secretKey: string, purpose: string, value: string): string {
  return createHmac('sha256', secretKey).update(`${purpose}:${value}`).digest('base64url');
}
