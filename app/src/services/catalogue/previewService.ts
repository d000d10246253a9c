import type { SavedCheck } from '../../repositories/catalogueCheck';
import { logError } from '../errors';
import { authoriseCheckRequest } from './authoriseCheckRequest';
import type { CatalogueDependencies } from './catalogueDependencies';

const PREVIEW_DIRECTORY = 'previews';

/** Downloads each preview once, and keeps it as long as its check. */
export interface PreviewService {
  /** Resolves to the local URI of the preview of `check.results[resultIndex]`. */
  loadPreview(check: SavedCheck, resultIndex: number): Promise<string>;
  /** Starts comparing the checked song with a preview, and resolves to the comparison id. */
  comparePreview(check: SavedCheck, resultIndex: number): Promise<string>;
  deleteUnusedPreviews(): Promise<void>;
}

export function createPreviewService({
  api,
  checks,
  comparisonService,
  fileStore,
  sessionService,
  storageCleaner,
  trackService,
}: CatalogueDependencies): PreviewService {
  /** Resolves to the path of the stored preview. */
  async function downloadPreview(
    check: SavedCheck,
    resultIndex: number,
  ): Promise<string> {
    const path = `${PREVIEW_DIRECTORY}/${check.id}.${resultIndex}.mp3`;
    if (!(await fileStore.hasFile(path))) {
      const bytes = await authoriseCheckRequest(sessionService, check, token =>
        api.downloadPreview(token, check.results[resultIndex].previewUrl),
      );
      await fileStore.writeFile(path, bytes);
    }
    return path;
  }

  return {
    loadPreview: async (check, resultIndex) =>
      fileStore.getUri(await downloadPreview(check, resultIndex)),

    async comparePreview(check, resultIndex) {
      const path = await downloadPreview(check, resultIndex);
      // Importing moves its file, so it gets a copy.
      const copyPath = `${path}.copy`;
      await fileStore.writeFile(copyPath, await fileStore.readFile(path));
      const { id: trackBId } = await trackService
        .importTrack({
          uri: fileStore.getUri(copyPath),
          source: 'catalogue_preview',
          title: check.results[resultIndex].title,
        })
        .finally(() => void fileStore.deleteFile(copyPath).catch(logError));
      storageCleaner.retainRecord(trackBId);
      // The similarity of a result includes the other-version check.
      return comparisonService
        .startComparison({
          trackAId: check.trackId,
          trackBId,
          coverCheck: true,
        })
        .finally(() => storageCleaner.releaseRecord(trackBId));
    },

    async deleteUnusedPreviews() {
      const fileNames = await fileStore.listFiles(PREVIEW_DIRECTORY);
      const checkIds = await checks.listIds();
      for (const fileName of fileNames) {
        if (!checkIds.includes(fileName.split('.')[0])) {
          await fileStore.deleteFile(`${PREVIEW_DIRECTORY}/${fileName}`);
        }
      }
    },
  };
}
