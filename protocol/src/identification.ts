import { z } from 'zod';

const MAX_FINGERPRINT_LENGTH = 20_000;

export const identificationRequestSchema = z.strictObject({
  fingerprint: z.base64().max(MAX_FINGERPRINT_LENGTH),
  durationMs: z.int().positive(),
});

export const identificationSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('matched'),
    title: z.string(),
    artist: z.string(),
    recordingId: z.string(),
  }),
  z.object({ status: z.literal('none') }),
]);

export type IdentificationRequest = z.infer<typeof identificationRequestSchema>;
export type Identification = z.infer<typeof identificationSchema>;
