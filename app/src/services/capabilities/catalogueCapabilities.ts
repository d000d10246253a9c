import type { FileTransfer } from './fileTransfer';

/** What catalogue checks need from the device. */
export interface CatalogueCapabilities {
  readonly fileTransfer: FileTransfer;
}
