import { createHash, createHmac } from 'node:crypto';

/** SHA-256, for random values such as tokens. */
export function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** HMAC-SHA-256, for guessable values such as codes and addresses. */
export function hashWithSecret(secret: string, text: string): Buffer {
  return createHmac('sha256', secret).update(text).digest();
}
