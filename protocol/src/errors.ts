import { z } from 'zod';

export const errorResponseSchema = z.object({
  code: z.enum([
    'invalid_request',
    'undeliverable_email',
    'invalid_code',
    'too_many_attempts',
    'invalid_session',
    'insufficient_balance',
    'not_found',
    'upload_too_large',
    'rate_limited',
    'internal_error',
    'unavailable',
  ]),
  message: z.string().describe('For developers. The app does not show it.'),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse['code'];
