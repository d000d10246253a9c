import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

import { z } from 'zod';

/** A variable that names a file. The parsed value is `parseContents` of its bytes. */
function createFileSchema<Value>(
  parseContents: (contents: Buffer) => Value,
): z.ZodType<Value, string> {
  return z.string().transform((filePath, context) => {
    try {
      return parseContents(readFileSync(filePath));
    } catch (error) {
      // A parser's message can quote the file, which holds a private key.
      const { code = 'unexpected contents' } = error as NodeJS.ErrnoException;
      context.addIssue(`Cannot load ${filePath}: ${code}`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform(pem => createPrivateKey(pem)),
  token_uri: z.url(),
});

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });
const positiveIntegerSchema = z.coerce.number().int().positive();

export const serverVariablesSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  CATALOGUE_DATABASE_URL: databaseUrlSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  HASH_SECRET: z.string().min(32),
  TRUSTED_PROXIES: z.string().optional(),
  CLIENT_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
  CLIENT_CODES_PER_HOUR: positiveIntegerSchema.default(20),
  CLIENT_IDENTIFICATIONS_PER_MINUTE: positiveIntegerSchema.default(60),
  UPLOAD_DIRECTORY: z.string().default('.cache/uploads'),
  MAX_UPLOAD_BYTES: positiveIntegerSchema.default(1_500_000_000),
  UPLOAD_TIMEOUT_SECONDS: positiveIntegerSchema.default(3600),
  SEARCH_TIMEOUT_SECONDS: positiveIntegerSchema.default(180),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  SUPPORT_EMAIL: z.email(),
  APPLICATION_ID: z.string().default('com.akin.app'),
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
});

export const appleVariablesSchema = z.object({
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: createFileSchema(createPrivateKey),
  APPLE_ROOT_CERTIFICATE_FILE: createFileSchema(
    contents => new X509Certificate(contents),
  ),
});

export const googleVariablesSchema = z.object({
  GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema(contents =>
    serviceAccountSchema.parse(JSON.parse(contents.toString())),
  ),
});

export type Config = z.infer<typeof serverVariablesSchema> & {
  /** Null when none of the store's variables is set. */
  readonly apple: z.infer<typeof appleVariablesSchema> | null;
  readonly google: z.infer<typeof googleVariablesSchema> | null;
};

export class ConfigError extends Error {}

type Variables = Record<string, string | undefined>;

function parseVariables<Schema extends z.ZodObject>(
  schema: Schema,
  variables: Variables,
): z.infer<Schema> {
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'Required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new ConfigError(
      ['Invalid configuration; see .env.example.', ...lines].join('\n'),
    );
  }
  return result.data;
}

function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  variables: Variables,
): z.infer<Schema> | null {
  const isConfigured = Object.keys(schema.shape).some(
    name => name in variables,
  );
  return isConfigured ? parseVariables(schema, variables) : null;
}

/** Adds the variables of `.env`, if it exists, to `process.env`. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
}

/** Validates environment variables. An empty variable counts as unset. */
export function parseConfig(environment: Variables): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  return {
    ...parseVariables(serverVariablesSchema, variables),
    apple: parseOptionalGroup(appleVariablesSchema, variables),
    google: parseOptionalGroup(googleVariablesSchema, variables),
  };
}
