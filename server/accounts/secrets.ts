import {createHash, randomBytes} from 'node:crypto';

/** Matches a result of `generateToken`. */
export const TOKEN_PATTERN = /^[\w-]{43}$/;

/** Returns 32 bytes from the secure random source as base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
