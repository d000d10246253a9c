import { z } from 'zod';

import { accountSchema } from './account';

export const CODE_LENGTH = 6;

/** White space, and the invisible format characters that come with pasted text. */
const BLANK_CHARACTERS = /[\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

/** Removes blank characters and maps full-width letters and digits to ASCII. */
function normaliseInput(text: string): string {
  return text.normalize('NFKC').replace(BLANK_CHARACTERS, '');
}

export const emailSchema = z
  .string()
  .overwrite(text => normaliseInput(text).toLowerCase())
  .max(254)
  .pipe(z.email());

export const codeSchema = z
  .string()
  .overwrite(normaliseInput)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: codeSchema,
});

export const sessionSchema = z.object({
  token: z.string().describe('Bearer token of the new session.'),
  account: accountSchema,
});

export type Session = z.infer<typeof sessionSchema>;
