import { createHmac, hash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export function newToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** A token is too long to guess, so its hash needs no key. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Nobody without the secret can compute this, however few values the parts can take. */
export function keyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
