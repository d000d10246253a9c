import { z } from 'zod';

export interface RecordDefinition<Value> {
  /** Prefix of the storage keys. It must never change. */
  readonly name: string;
  readonly schema: z.ZodType<Value>;
  /**
   * `migrations[0]` upgrades the data of version 1 to version 2, and so on.
   * Append one whenever `schema` stops accepting released records.
   */
  readonly migrations?: readonly ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

/** Throws if `value` could not be read back. */
export function serialiseRecord<Value>(
  { schema, migrations = [] }: RecordDefinition<Value>,
  value: Value,
): string {
  return JSON.stringify({
    version: migrations.length + 1,
    data: schema.parse(value),
  });
}

/** Migrates and validates stored text. Returns null if it is damaged or from a later release. */
export function parseRecord<Value>(
  { schema, migrations = [] }: RecordDefinition<Value>,
  text: string,
): Value | null {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > migrations.length + 1) {
      return null;
    }
    return schema.parse(
      migrations
        .slice(version - 1)
        .reduce((olderData, migrate) => migrate(olderData), data),
    );
  } catch {
    return null;
  }
}
