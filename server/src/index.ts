export type { Catalogue, CatalogueMatch, Song } from './catalogue/catalogue';
export { parseConfig, type Config } from './config';
export { createServer } from './createServer';
export { connectDatabase } from './database/connection';
export { migrateDatabase } from './database/migrateDatabase';
export {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  DatabaseUnavailableError,
  getLocalDatabaseUrl,
} from './database/provisioning';
export type { Dependencies } from './dependencies';
export { startWorker } from './jobs/startWorker';
export { createLogger } from './logger';
export type { MailMessage, MailSender } from './mail/mailSender';
export type { StoreGateway, StoreTransaction } from './stores/storeGateway';
