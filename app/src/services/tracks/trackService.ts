import {
  inspectAudio,
  SAMPLE_RATE_HZ,
  TrackError,
  validateDuration,
  type DecodedAudio,
} from '@akin/engine';
import pLimit from 'p-limit';

import type { CoreRepositories } from '../../repositories/coreRepositories';
import { getAudioPath, getImportPath } from '../../repositories/filePaths';
import { createRecordId } from '../../repositories/recordStore';
import type { Track } from '../../repositories/track';
import type { CoreCapabilities } from '../capabilities/coreCapabilities';
import { AudioMissingError } from '../errors';
import type { StorageCleaner } from '../storageCleaner';
import { detectAudioFormat, FILE_HEADER_BYTE_COUNT } from './detectAudioFormat';
import { normaliseTitle } from './trackTitle';

const RECENT_TRACK_COUNT = 20;

export interface TrackImport extends Pick<Track, 'source' | 'title'> {
  /** A temporary file, which the import moves. */
  readonly uri: string;
  readonly signal?: AbortSignal;
}

export interface TrackService {
  /**
   * Validates and stores a file. Rejects with a `TrackError` or a
   * `StorageFullError`. Pass the track to `useRetainedTrack` or a comparison,
   * so that it is removed once nothing uses it.
   */
  importTrack(trackImport: TrackImport): Promise<Track>;
  renameTrack(trackId: string, title: string): Promise<void>;
  /** Returns the most recently used tracks, one per distinct file. */
  listRecentTracks(): Promise<Track[]>;
  /**
   * Decodes one track at a time, because 15 minutes of samples take hundreds of
   * megabytes. `consumeAudio` must keep no reference to them. Rejects with an
   * `AudioMissingError` or a `TrackError`.
   */
  decodeTrack<Result>(
    track: Pick<Track, 'localUri'>,
    consumeAudio: (audio: DecodedAudio) => Result | Promise<Result>,
  ): Promise<Result>;
  /** Calls `listener` before each decode, so that a cache can free its memory first. */
  addDecodingListener(listener: (localUri: string) => void): void;
}

export function createTrackService(
  { audioDecoder, fileStore, inferenceRuntime }: CoreCapabilities,
  { comparisons, tracks }: CoreRepositories,
  storageCleaner: StorageCleaner,
): TrackService {
  const enqueueDecoding = pLimit(1);
  const decodingListeners: ((localUri: string) => void)[] = [];

  const decodeTrack: TrackService['decodeTrack'] = async (
    { localUri },
    consumeAudio,
  ) => {
    if (!(await fileStore.hasFile(localUri))) {
      throw new AudioMissingError(localUri);
    }
    // An async function would keep the samples alive until `consumeAudio` had finished.
    return enqueueDecoding(() => {
      decodingListeners.forEach(listener => listener(localUri));
      audioDecoder.freeUnusedAudio();
      return audioDecoder
        .decodeFile(fileStore.getUri(localUri), SAMPLE_RATE_HZ)
        .then(consumeAudio, throwUnreadableError)
        .finally(audioDecoder.freeUnusedAudio);
    });
  };

  /** Gives the file the extension of its content, by which the phone selects a decoder. */
  async function storeAudioFile(
    id: string,
    uri: string,
  ): Promise<Pick<Track, 'localUri' | 'format' | 'sha256'>> {
    const importPath = getImportPath(id);
    await fileStore.importFile(uri, importPath);
    const format = detectAudioFormat(
      await fileStore.readFile(importPath, FILE_HEADER_BYTE_COUNT),
    );

    // The duration is checked before hashing, which takes seconds for a file of several hours.
    const probePath = `${importPath}.${format}`;
    await fileStore.moveFile(importPath, probePath);
    validateDuration(
      await audioDecoder
        .probeDurationMs(fileStore.getUri(probePath))
        .catch(throwUnreadableError),
    );

    const sha256 = await fileStore.computeSha256(probePath);
    const localUri = getAudioPath({ id, sha256, format });
    await fileStore.moveFile(probePath, localUri);
    return { localUri, format, sha256 };
  }

  return {
    async importTrack({ uri, source, title, signal }) {
      const id = createRecordId();
      storageCleaner.registerNewTrack(id);
      try {
        const file = await storeAudioFile(id, uri);
        const overview = await decodeTrack(file, audio =>
          inspectAudio(audio, { runtime: inferenceRuntime, signal }),
        );
        const track: Track = {
          id,
          source,
          title: normaliseTitle(title),
          ...file,
          ...overview,
          createdAt: new Date().toISOString(),
        };
        await tracks.saveRecord(id, track);
        return track;
      } catch (error) {
        storageCleaner.releaseRecord(id);
        throw error;
      }
    },

    renameTrack: (trackId, title) =>
      tracks.updateRecord(trackId, { title: normaliseTitle(title) }),

    async listRecentTracks() {
      const comparisonIds = await comparisons.listIds();
      const recentComparisons = await comparisons.getRecords(
        comparisonIds.slice(0, RECENT_TRACK_COUNT),
      );
      const trackIds = new Set([
        ...recentComparisons.flatMap(({ trackAId, trackBId }) => [
          trackAId,
          trackBId,
        ]),
        ...(await tracks.listIds()).slice(0, RECENT_TRACK_COUNT),
      ]);
      const candidates = await tracks.getRecords([...trackIds]);
      return candidates
        .filter(
          track =>
            track === candidates.find(({ sha256 }) => sha256 === track.sha256),
        )
        .slice(0, RECENT_TRACK_COUNT);
    },

    decodeTrack,

    addDecodingListener(listener) {
      decodingListeners.push(listener);
    },
  };
}

function throwUnreadableError(cause: unknown): never {
  throw new TrackError('unreadable', 'The audio decoder rejected the file', {
    cause,
  });
}
