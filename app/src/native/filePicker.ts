import { writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { FilePicker } from '../services/capabilities/filePicker';
import { detectStorageFull } from './fileOperations';
import { toFileUri } from './fileUri';
import { createTemporaryPath, deleteTemporaryFiles } from './temporaryFiles';

/** The type that the system gives to a file with a missing or unknown extension. */
const UNKNOWN_FILE_TYPE =
  Platform.OS === 'ios' ? 'public.data' : 'application/octet-stream';

/** `IN_PROGRESS` is the result of a second tap while the picker opens. */
const CANCELLATION_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: [types.audio, UNKNOWN_FILE_TYPE] });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** Returns the URI of a temporary copy. */
async function copyDocument({
  uri,
  size,
}: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return copy.localUri;
  }
  if (size === 0) {
    // Android refuses to copy an empty file, which the import must report by name.
    const emptyFilePath = createTemporaryPath('tmp');
    await writeFile(emptyFilePath, '');
    return toFileUri(emptyFilePath);
  }
  throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
}

export const filePicker: FilePicker = {
  async pickAudioFile() {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    try {
      const uri = await detectStorageFull(() => copyDocument(document));
      return { uri, name: document.name ?? 'Untitled' };
    } catch (error) {
      // The library leaves a partial copy, and does not return its path.
      await deleteTemporaryFiles();
      throw error;
    }
  },
};
