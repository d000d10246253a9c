import { identificationSchema, type Identification } from '@akin/protocol';

import type { RecordDefinition } from './recordFormat';

/** A record has the id of its track. */
export const identificationDefinition: RecordDefinition<Identification> = {
  name: 'identification',
  schema: identificationSchema,
};
