import type { FileTransfer } from '@akin/app/src/services/capabilities/fileTransfer';
import axios from 'axios';

/** `readFile` turns a file URI into a request body. */
export function createAxiosFileTransfer(
  readFile: (uri: string) => Promise<Blob | Uint8Array>,
): FileTransfer {
  const client = axios.create({ validateStatus: null });
  return {
    uploadFile: async ({ url, headers, fileUri, signal, onProgress }) =>
      client.put(url, await readFile(fileUri), {
        headers,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
    async downloadBytes({ url, headers }) {
      const { status, data } = await client.get<ArrayBuffer>(url, {
        headers,
        responseType: 'arraybuffer',
      });
      return { status, bytes: new Uint8Array(data) };
    },
  };
}
