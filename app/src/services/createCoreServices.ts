import {
  openCoreRepositories,
  type CoreRepositories,
} from '../repositories/coreRepositories';
import {
  createRecordStore,
  type RecordStore,
} from '../repositories/recordStore';
import type { CoreCapabilities } from './capabilities/coreCapabilities';
import { createAnalysisQueue } from './comparisons/analysisQueue';
import {
  createAnalysisRuns,
  type AnalysisRuns,
} from './comparisons/analysisRuns';
import {
  createComparisonService,
  type ComparisonService,
} from './comparisons/comparisonService';
import { createStorageCleaner, type StorageCleaner } from './storageCleaner';
import {
  createFeatureService,
  type FeatureService,
} from './tracks/featureService';
import { createTrackService, type TrackService } from './tracks/trackService';
import { createWakeLock, type WakeLock } from './wakeLock';

/** Local storage, tracks and comparisons. None of it uses the network. */
export interface CoreServices {
  readonly analysisRuns: AnalysisRuns;
  readonly comparisonService: ComparisonService;
  readonly featureService: FeatureService;
  readonly recordStore: RecordStore;
  readonly repositories: CoreRepositories;
  readonly storageCleaner: StorageCleaner;
  readonly trackService: TrackService;
  readonly wakeLock: WakeLock;
  /** Stops every analysis. The next launch shows each as interrupted. */
  abortAnalyses(): Promise<void>;
  /** Stops every analysis, then deletes every record and file. */
  eraseLocalData(): Promise<void>;
}

export function createCoreServices(
  capabilities: CoreCapabilities,
): CoreServices {
  const { fileStore, inferenceRuntime, keepAwake, keyValueStore } =
    capabilities;
  const recordStore = createRecordStore(keyValueStore);
  const repositories = openCoreRepositories(recordStore);
  const storageCleaner = createStorageCleaner(fileStore, repositories);
  const trackService = createTrackService(
    capabilities,
    repositories,
    storageCleaner,
  );
  const featureService = createFeatureService(capabilities, trackService);
  const wakeLock = createWakeLock(keepAwake);
  const analysisQueue = createAnalysisQueue(wakeLock);
  const analysisRuns = createAnalysisRuns();

  return {
    analysisRuns,
    comparisonService: createComparisonService({
      analysisQueue,
      analysisRuns,
      featureService,
      repositories,
      runtime: inferenceRuntime,
      storageCleaner,
    }),
    featureService,
    recordStore,
    repositories,
    storageCleaner,
    trackService,
    wakeLock,
    abortAnalyses: analysisQueue.abortAllTasks,
    async eraseLocalData() {
      await analysisQueue.abortAllTasks();
      await recordStore.deleteAllRecords();
      await fileStore.deleteAllFiles();
    },
  };
}
