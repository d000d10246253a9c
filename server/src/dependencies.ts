import type { Logger } from 'pino';

import type { Catalogue } from './catalogue/catalogue';
import type { Config } from './config';
import type { Database } from './database/schema';
import type { MailSender } from './mail/mailSender';
import type { StoreGateway } from './stores/storeGateway';

/** What an entry point passes to `createServer` and `startWorker`. */
export interface Dependencies {
  readonly config: Config;
  readonly logger: Logger;
  readonly database: Database;
  readonly catalogue: Catalogue;
  readonly mailSender: MailSender;
  readonly storeGateway: StoreGateway;
}
