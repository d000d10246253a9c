import { stat } from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import { toByteArray } from 'react-native-quick-base64';

import type { FileTransfer } from '../services/capabilities/fileTransfer';
import { toFilePath } from './fileUri';

/** On both platforms this limits the time without traffic, not the whole transfer. */
const CONFIG = { timeout: 30_000 };

export const fileTransfer: FileTransfer = {
  async uploadFile({ url, headers, fileUri, signal, onProgress }) {
    const path = toFilePath(fileUri);
    // iOS reports no total for a chunked body, and Android would create a missing file.
    const { size } = await stat(path);
    if (signal.aborted) {
      throw new Error('The upload was aborted through its signal');
    }
    const request = BlobUtil.config(CONFIG)
      // Without this header, iOS loads the whole file into memory.
      .fetch(
        'PUT',
        url,
        { ...headers, 'Transfer-Encoding': 'chunked' },
        BlobUtil.wrap(path),
      )
      .uploadProgress(sentByteCount =>
        onProgress(Math.min(1, sentByteCount / size)),
      );
    signal.addEventListener('abort', () => void request.cancel());
    return { status: (await request).info().status };
  },

  async downloadBytes({ url, headers }) {
    // On Android, a download to a file would have no read timeout.
    const response = await BlobUtil.config(CONFIG).fetch('GET', url, {
      ...headers,
      'RNFB-Response': 'base64',
    });
    return {
      status: response.info().status,
      bytes: toByteArray(response.base64()),
    };
  },
};
