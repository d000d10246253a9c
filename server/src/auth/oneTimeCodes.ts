import { randomInt } from 'node:crypto';

import { CODE_LENGTH } from '@akin/protocol';
import { normalizeIP } from '@fastify/rate-limit';

import {
  addSecondsToNow,
  DAY_SECONDS,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  NOW,
} from '../database/time';
import type { Dependencies } from '../dependencies';
import { hashWithSecret } from '../hashing';
import { HttpError } from '../http/errors';
import { createCodeMessage, type CodePurpose } from './codeMessages';
import { enforceRateLimit } from './rateLimits';

const CODE_LIFETIME_SECONDS = 10 * MINUTE_SECONDS;
const MAX_ATTEMPT_COUNT = 5;
const ADDRESS_RATE_LIMITS = [
  { maxRequestCount: 5, windowSeconds: 15 * MINUTE_SECONDS },
  { maxRequestCount: 20, windowSeconds: DAY_SECONDS },
];

interface CodeRequest {
  readonly email: string;
  readonly purpose: CodePurpose;
  readonly clientIp: string;
}

function hashCodeRecord(
  secret: string,
  { email, purpose }: CodeRequest,
  code: string,
): { emailHash: Buffer; codeHash: Buffer } {
  return {
    emailHash: hashWithSecret(secret, email),
    codeHash: hashWithSecret(secret, `${purpose}/${email}/${code}`),
  };
}

/**
 * Emails a new code, which replaces any earlier one. It never reads the
 * accounts table, so neither its result nor its timing reveals an account.
 */
export async function sendCode(
  dependencies: Dependencies,
  request: CodeRequest,
): Promise<void> {
  const { config, database, mailSender } = dependencies;
  await enforceRateLimit(dependencies, {
    key: `send-code/${normalizeIP(request.clientIp)}`,
    maxRequestCount: config.CLIENT_CODES_PER_HOUR,
    windowSeconds: HOUR_SECONDS,
  });
  for (const rateLimit of ADDRESS_RATE_LIMITS) {
    await enforceRateLimit(dependencies, {
      key: `send-code/${request.email}`,
      ...rateLimit,
    });
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const record = {
    ...hashCodeRecord(config.HASH_SECRET, request, code),
    attemptCount: 0,
    expiresAt: addSecondsToNow(CODE_LIFETIME_SECONDS),
  };
  await database
    .insertInto('oneTimeCodes')
    .values(record)
    .onConflict(conflict => conflict.column('emailHash').doUpdateSet(record))
    .execute();
  await mailSender.sendMail(
    createCodeMessage(request.email, code, request.purpose),
  );
}

/** Consumes `code`, or throws `invalid_code` or `too_many_attempts`. */
export async function consumeCode(
  dependencies: Dependencies,
  request: CodeRequest,
  code: string,
): Promise<void> {
  const { config, database } = dependencies;
  await enforceRateLimit(dependencies, {
    key: `consume-code/${normalizeIP(request.clientIp)}`,
    maxRequestCount: config.CLIENT_CODES_PER_HOUR * MAX_ATTEMPT_COUNT,
    windowSeconds: HOUR_SECONDS,
  });
  const { emailHash, codeHash } = hashCodeRecord(
    config.HASH_SECRET,
    request,
    code,
  );

  // The attempt is counted before the comparison, so concurrent attempts cannot exceed the limit.
  const attempt = await database
    .updateTable('oneTimeCodes')
    .set(builder => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '>', NOW)
    .returning('attemptCount')
    .executeTakeFirst();

  if (attempt && attempt.attemptCount <= MAX_ATTEMPT_COUNT) {
    const { numDeletedRows } = await database
      .deleteFrom('oneTimeCodes')
      .where('emailHash', '=', emailHash)
      .where('codeHash', '=', codeHash)
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0) {
      return;
    }
  }
  if (attempt && attempt.attemptCount >= MAX_ATTEMPT_COUNT) {
    throw new HttpError(
      'too_many_attempts',
      `The code is locked after ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }
  throw new HttpError('invalid_code', 'The code is wrong or has expired');
}
