/** The rejection of any capability that cannot write because the disk is full. */
export class StorageFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('The device has no free storage space', options);
    this.name = 'StorageFullError';
  }
}
