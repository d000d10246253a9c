import path from 'node:path';

import type { Dimension, TrackFeatures } from '@akin/engine';
import {
  createWorkerPool,
  readCsvFile,
  trackProgress,
  type WorkerPool,
} from '@akin/engine-node';
import type { DimensionMatch } from '@akin/engine/src/result/dimensionMatch';

import type { Clip, ClipPair } from './clip';
import type * as Tasks from './tasks';

/** A directory of labelled recordings, analysed on worker threads through a disk cache. */
export class Dataset {
  private readonly directory: string;
  private readonly pool: WorkerPool<typeof Tasks>;

  constructor(directory: string, threadCount?: number) {
    this.directory = directory;
    this.pool = createWorkerPool(require.resolve('./tasks'), threadCount);
  }

  resolvePath(relativePath: string): string {
    return path.resolve(this.directory, relativePath);
  }

  getClip(relativePath: string): Clip {
    return { path: this.resolvePath(relativePath) };
  }

  getClipPair(row: Readonly<Record<'path_a' | 'path_b', string>>): ClipPair {
    return [this.getClip(row.path_a), this.getClip(row.path_b)];
  }

  async readRows<Column extends string>(
    relativePath: string,
    columns: readonly Column[],
  ): Promise<Readonly<Record<Column, string>>[]> {
    const rows = await readCsvFile(this.resolvePath(relativePath), columns);
    return rows.map(row => row.values);
  }

  async getFeatures<Group extends Tasks.FeatureGroup>(
    group: Group,
    clips: readonly Clip[],
  ): Promise<TrackFeatures[Group][]> {
    const tasks = clips.map(clip =>
      this.pool.runTask('extractGroup', { group, clip }),
    );
    const features = await trackProgress(`Extracting ${group}`, tasks);
    return (features as TrackFeatures[]).map(
      trackFeatures => trackFeatures[group],
    );
  }

  getTrackFeatures(clips: readonly Clip[]): Promise<TrackFeatures[]> {
    const tasks = clips.map(clip =>
      this.pool.runTask('extractAllGroups', clip),
    );
    return trackProgress('Extracting features', tasks);
  }

  getMatches(
    dimension: Dimension,
    pairs: readonly ClipPair[],
  ): Promise<(DimensionMatch | null)[]> {
    const tasks = pairs.map(pair =>
      this.pool.runTask('matchPair', { dimension, pair }),
    );
    return trackProgress(`Matching ${dimension}`, tasks);
  }

  close(): Promise<void> {
    return this.pool.close();
  }
}
