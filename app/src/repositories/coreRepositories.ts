import type { ComparisonResult } from '@akin/engine';

import {
  comparisonDefinition,
  resultDefinition,
  type Comparison,
} from './comparison';
import type { RecordStore, Repository } from './recordStore';
import { settingsDefinition, type Settings } from './settings';
import { trackDefinition, type Track } from './track';

export interface CoreRepositories {
  readonly comparisons: Repository<Comparison>;
  readonly results: Repository<ComparisonResult>;
  readonly tracks: Repository<Track>;
  readonly settings: Repository<Settings>;
}

export function openCoreRepositories(
  recordStore: RecordStore,
): CoreRepositories {
  // Comparisons come first, so that an interrupted `deleteAllRecords` leaves none without its tracks.
  return {
    comparisons: recordStore.openRepository(comparisonDefinition),
    results: recordStore.openRepository(resultDefinition),
    tracks: recordStore.openRepository(trackDefinition),
    settings: recordStore.openRepository(settingsDefinition),
  };
}
