import { z } from 'zod';

import type { RecordDefinition } from './recordFormat';

/** Id of the only settings record. */
export const SETTINGS_ID = 'app';

const settingsSchema = z.object({ coverCheck: z.boolean() });

export type Settings = z.infer<typeof settingsSchema>;

export const settingsDefinition: RecordDefinition<Settings> = {
  name: 'settings',
  schema: settingsSchema,
};
