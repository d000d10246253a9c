export interface TransferRequest {
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
}

export interface Upload {
  /** From `FileStore.getUri`. */
  readonly fileUri: string;
  readonly signal: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Binary HTTP. Both methods resolve for any status, and reject only when there is no response. */
export interface FileTransfer {
  /** Streams a file as the body of a PUT request. */
  uploadFile(request: TransferRequest & Upload): Promise<{ status: number }>;
  downloadBytes(
    request: TransferRequest,
  ): Promise<{ status: number; bytes: Uint8Array }>;
}
